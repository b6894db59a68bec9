import path from 'node:path';
import { generateSW } from 'workbox-build';

const CONTENT_HASHED_URL = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Writes sw.js, which precaches `buildDirectory` and takes over as soon as it is installed. */
export async function writeServiceWorker(buildDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(buildDirectory, 'sw.js'),
    globDirectory: buildDirectory,
    globPatterns: ['**/*'],
    // Replaces the default, which would omit the fonts under assets/node_modules/.
    globIgnores: ['**/*.map', 'metadata.json', 'keep-previous-build.js'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    dontCacheBustURLsMatching: CONTENT_HASHED_URL,
    navigateFallback: 'index.html',
    skipWaiting: true,
    clientsClaim: true,
    importScripts: ['keep-previous-build.js'],
    runtimeCaching: [
      {
        urlPattern: CONTENT_HASHED_URL,
        handler: 'CacheFirst',
        options: { cacheName: 'previous-build' },
      },
    ],
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`Workbox reported warnings: ${warnings.join('; ')}`);
}
