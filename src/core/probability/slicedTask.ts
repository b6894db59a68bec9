/** An interruptible computation. Each `yield` reports the operations since the previous one. */
export type Steps<Result> = Generator<number, Result, undefined>;

/** The number of operations after which a long loop yields. */
export const OPERATIONS_PER_STEP = 10_000;

/**
 * Half of a 60 Hz frame. A zero-delay timer fires within 4 ms in a browser and within a frame in
 * React Native, so a task still gets about half of the thread.
 */
const SLICE_DURATION_MS = 8;

/** Runs `steps` in short slices. Concurrent callers share the progress, which survives an abort. */
export class SlicedTask<Result extends object | null> {
  /** Undefined until the task has finished. */
  result: Result | undefined;
  private readonly steps: Steps<Result>;
  private operationCount = 0;

  constructor(steps: Steps<Result>) {
    this.steps = steps;
  }

  /** Runs synchronously until the task has finished or has used `maxOperationCount` in total. */
  runWithinBudget(maxOperationCount: number): Result | undefined {
    return this.runWhile(() => this.operationCount < maxOperationCount);
  }

  /** Rejects when `signal` aborts before the task has finished. */
  async runToCompletion(signal?: AbortSignal): Promise<Result> {
    while (!signal?.aborted) {
      const deadline = performance.now() + SLICE_DURATION_MS;
      const result = this.runWhile(() => performance.now() < deadline);
      if (result !== undefined) return result;
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    throw new Error(`signal aborted the task after ${this.operationCount} operations`);
  }

  private runWhile(canContinue: () => boolean): Result | undefined {
    while (this.result === undefined && canContinue()) {
      const step = this.steps.next();
      if (step.done) this.result = step.value;
      else this.operationCount += step.value;
    }
    return this.result;
  }
}
