import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface StaticServer {
  /** The origin, without a trailing slash. */
  url: string;
  close: () => Promise<void>;
}

/** Serves `directory` on the loopback interface. The default `port` is any free one. */
export async function startStaticServer(directory: string, port = 0): Promise<StaticServer> {
  // `dev` reads the file system on each request, so a rebuild needs no restart.
  const server = createServer(sirv(directory, { dev: true, etag: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
