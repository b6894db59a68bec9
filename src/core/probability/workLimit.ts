import { SlicedTask, type Steps } from './slicedTask';

/** The work limit: a computation that needs more operations has no result. */
const MAX_OPERATION_COUNT = 50_000_000;

/**
 * The limit for the lower bound of one stage of a computation whose total cost is not known in
 * advance. The remainder of the work limit is left for the underestimate and the other stages.
 */
export const MAX_STAGE_OPERATION_COUNT = 0.4 * MAX_OPERATION_COUNT;

const MAX_CACHE_SIZE = 16;

/** Ends the enclosing task without a result when `amount` exceeds `limit`. */
export function* enforceLimit(amount: number, limit = MAX_OPERATION_COUNT): Steps<void> {
  if (amount > limit) yield Infinity;
}

function* limitWork<Result>(steps: Steps<Result>): Steps<Result | null> {
  let operationCount = 0;
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    operationCount += step.value;
    if (operationCount > MAX_OPERATION_COUNT) return null;
    yield step.value;
  }
}

/** Holds finished and interrupted tasks. The result of a task is null past the work limit. */
export class TaskCache<Result extends object> {
  /** Least recently used first. */
  private readonly tasks = new Map<string, SlicedTask<Result | null>>();

  /** Returns the task for `key`. `steps` runs only when that task is new. */
  acquireTask(key: string, steps: Steps<Result>): SlicedTask<Result | null> {
    const task = this.tasks.get(key) ?? new SlicedTask(limitWork(steps));
    this.tasks.delete(key);
    this.tasks.set(key, task);
    if (this.tasks.size > MAX_CACHE_SIZE) {
      const [oldestKey] = this.tasks.keys();
      this.tasks.delete(oldestKey);
    }
    return task;
  }
}
