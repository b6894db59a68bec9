declare module '*.wav' {
  /** An opaque asset reference that expo-audio and expo-asset resolve. */
  const asset: number;
  export default asset;
}
