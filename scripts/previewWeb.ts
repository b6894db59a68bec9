import { parseArgs } from 'node:util';

import { WEB_BUILD_DIRECTORY } from './lib/paths';
import { startStaticServer } from './lib/staticServer';

const { values } = parseArgs({ options: { port: { type: 'string', default: '4173' } } });

void startStaticServer(WEB_BUILD_DIRECTORY, Number(values.port)).then(({ url }) => {
  console.log(`Serving ${WEB_BUILD_DIRECTORY} at ${url}`);
});
