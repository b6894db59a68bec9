import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { addCompileHints } from './lib/compileHints';
import { runExpoCli } from './lib/expoCli';
import { listFiles } from './lib/listFiles';
import { WEB_BUILD_DIRECTORY } from './lib/paths';
import { writeServiceWorker } from './lib/serviceWorker';

const TREE_SHAKING_ENVIRONMENT = {
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
};

/** The delay keeps the precache downloads from competing with start-up. */
const SERVICE_WORKER_REGISTRATION = `<script>
addEventListener('load', () => setTimeout(() => navigator.serviceWorker?.register('/sw.js'), 1000));
</script>`;

/** Adds the tags that refer to build outputs, which the development server does not have. */
function addBuildTags(): void {
  // Without a preload, the fonts start to download only after the bundle has run.
  const fontPreloads = listFiles(WEB_BUILD_DIRECTORY, /\.[ot]tf$/).map(
    (fontPath) => `<link rel="preload" href="/${fontPath}" as="font" crossorigin />`,
  );
  const tags = [...fontPreloads, SERVICE_WORKER_REGISTRATION, '</head>'].join('\n');
  const htmlPath = path.join(WEB_BUILD_DIRECTORY, 'index.html');
  writeFileSync(htmlPath, readFileSync(htmlPath, 'utf8').replace('</head>', tags));
}

async function buildWeb(): Promise<void> {
  await runExpoCli(
    ['export', '--platform', 'web', '--source-maps', '--output-dir', WEB_BUILD_DIRECTORY],
    TREE_SHAKING_ENVIRONMENT,
  );
  addBuildTags();
  addCompileHints(WEB_BUILD_DIRECTORY);
  await writeServiceWorker(WEB_BUILD_DIRECTORY);
}

void buildWeb();
