/** Runs `close` in the next task. A transition would wait for a roll's frames. */
export function scheduleClose(close: () => void): void {
  setTimeout(close);
}
