/** Measures the start-up of a web build. The browser tests and the benchmarks share it. */
import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';

/** Marks when the Roll button is mounted and when it has been painted. Call it before `openApp`. */
export async function installStartUpMarks(page: Page) {
  await page.addInitScript(`
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[data-testid="roll-button"]')) return;
      observer.disconnect();
      performance.mark('mounted');
      requestAnimationFrame(() => setTimeout(() => performance.mark('painted')));
    }).observe(document, { childList: true, subtree: true });
  `);
}

export function readStartUpMs(page: Page): Promise<number> {
  return page.evaluate(() => performance.getEntriesByName('painted')[0].startTime);
}

/** Returns what the page requested before the Roll button was mounted, and its total gzip size. */
export async function measureStartUpDownload(page: Page) {
  const urls = await page.evaluate(() => {
    const [mountedMark] = performance.getEntriesByName('mounted');
    const resourceUrls = performance
      .getEntriesByType('resource')
      .filter((entry) => entry.startTime <= mountedMark.startTime)
      .map((entry) => entry.name);
    // A repeated URL is a cache hit: expo-font rewrites its style sheet once per font.
    return [...new Set([location.href, ...resourceUrls])];
  });
  let gzipByteCount = 0;
  for (const url of urls) {
    const response = await page.request.get(url);
    gzipByteCount += gzipSync(await response.body()).length;
  }
  return { urls, gzipByteCount };
}
