/** For optional channels (sound, haptics, wake lock), which the platform may refuse at any time. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}
