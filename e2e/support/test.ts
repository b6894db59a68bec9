import { test as baseTest, expect } from '@playwright/test';

/** Chromium's software WebGL driver reports its own frame read-backs as warnings. */
const SOFTWARE_WEBGL_WARNING = /GL Driver Message .*GPU stall due to ReadPixels/;
const BLOCKED_SERVICE_WORKER_WARNING = /Service Worker registration blocked by Playwright/;

interface Fixtures {
  /**
   * A page error, a console error or warning, or a request to another origin fails the test,
   * unless it matches a pattern that the test adds: `expectedMessages.push(/Context Lost/)`.
   */
  expectedMessages: RegExp[];
}

export const test = baseTest.extend<Fixtures>({
  expectedMessages: [
    async ({ context, baseURL }, runTest) => {
      const messages: string[] = [];
      context.on('weberror', (webError) =>
        messages.push(`page error: ${String(webError.error())}`),
      );
      context.on('console', (message) => {
        const type = message.type();
        if (type === 'error' || type === 'warning')
          messages.push(`console ${type}: ${message.text()}`);
      });
      context.on('request', (request) => {
        const { protocol, origin, href } = new URL(request.url());
        if (protocol !== 'data:' && origin !== baseURL)
          messages.push(`cross-origin request: ${href}`);
      });

      const patterns = [SOFTWARE_WEBGL_WARNING, BLOCKED_SERVICE_WORKER_WARNING];
      await runTest(patterns);

      const unexpectedMessages = messages.filter(
        (message) => !patterns.some((pattern) => pattern.test(message)),
      );
      expect(unexpectedMessages, 'unexpected browser messages').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
