import { setImmediate as flushPromises } from 'node:timers/promises';

import { wakeLock } from './wakeLock.web';

describe('web wake lock', () => {
  const activeSentinels = new Set<object>();
  const request = jest.fn(() => {
    const sentinel = { release: () => void activeSentinels.delete(sentinel) };
    activeSentinels.add(sentinel);
    return Promise.resolve(sentinel);
  });

  beforeAll(() => {
    Object.defineProperties(globalThis, {
      document: { value: new EventTarget() },
      navigator: { value: { wakeLock: { request } } },
    });
  });

  async function hideAndShowPage() {
    activeSentinels.clear();
    request.mockRejectedValueOnce(new Error('page is hidden'));
    document.dispatchEvent(new Event('visibilitychange'));
    document.dispatchEvent(new Event('visibilitychange'));
    await flushPromises();
  }

  it('is reacquired when the page becomes visible, until it is released', async () => {
    const releaseLock = wakeLock.acquireLock();
    await hideAndShowPage();
    expect(activeSentinels.size).toBe(1);

    releaseLock();
    request.mockClear();
    document.dispatchEvent(new Event('visibilitychange'));
    await flushPromises();

    expect(activeSentinels.size).toBe(0);
    expect(request).not.toHaveBeenCalled();
  });

  it('releases a lock that is granted after the caller released it', async () => {
    wakeLock.acquireLock()();
    expect(activeSentinels.size).toBe(1);

    await flushPromises();

    expect(activeSentinels.size).toBe(0);
  });
});
