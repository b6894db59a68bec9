import { startTransition, useEffect, useState } from 'react';

/**
 * Returns how many of `totalCount` items to mount. It grows by `batchSize` per frame, so that no
 * single task renders, lays out and paints all of them.
 */
export function useIncrementalCount(totalCount: number, batchSize: number): number {
  const [count, setCount] = useState(batchSize);
  useEffect(() => {
    if (count >= totalCount) return;
    const frameId = requestAnimationFrame(() => startTransition(() => setCount(count + batchSize)));
    return () => cancelAnimationFrame(frameId);
  }, [count, totalCount, batchSize]);
  return count;
}
