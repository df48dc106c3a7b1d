import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

const HOST = '127.0.0.1';

export type DirectoryServer = {
  /** The origin, without a trailing slash. */
  url: string;
  close(): Promise<void>;
};

/**
 * Serves `directory` on the loopback interface. A path without a file extension falls back to
 * `index.html`, so that routes can be opened directly. Port 0 selects a free port.
 */
export async function serveDirectory(directory: string, port = 0): Promise<DirectoryServer> {
  // `dev` reads each file on request, so the directory may be rebuilt while it is served.
  const server = createServer(sirv(directory, { single: true, dev: true }));
  await once(server.listen(port, HOST), 'listening');

  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
