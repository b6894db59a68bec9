/** Starts `compute` after `delayMs`. Returns an effect cleanup that aborts it. */
export function startAbortable<Result>(
  compute: (signal: AbortSignal) => Promise<Result>,
  onResult: (result: Result) => void,
  delayMs = 0,
): () => void {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => {
    compute(controller.signal).then(onResult, (error: unknown) => {
      if (!controller.signal.aborted) throw error;
    });
  }, delayMs);
  return () => {
    clearTimeout(timeoutId);
    controller.abort();
  };
}
