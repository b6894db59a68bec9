// Metro turns an imported file into an opaque reference that the Expo modules resolve.

declare module '*.wav' {
  const asset: number;
  export default asset;
}

declare module '*.otf' {
  const asset: number;
  export default asset;
}
