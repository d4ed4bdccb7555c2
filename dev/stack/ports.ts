import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Resolves to `port` if it is free, and rejects otherwise. 0 selects any free port. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
