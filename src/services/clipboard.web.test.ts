import { clipboard } from './clipboard.web';

test.each([
  ['refuses the write', { writeText: () => Promise.reject(new Error('injected refusal')) }],
  ['has no clipboard API', undefined],
])('writeText rejects when the browser %s', async (_, browserClipboard) => {
  Object.defineProperty(globalThis, 'navigator', {
    value: { clipboard: browserClipboard },
    configurable: true,
  });
  await expect(clipboard.writeText('2d6')).rejects.toThrow();
});
