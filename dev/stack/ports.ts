import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { PrerequisiteError } from './prerequisite-error';

export const LOOPBACK_HOST = '127.0.0.1';

/** Resolves to `port` if it is free, and rejects otherwise. 0 selects any free port. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Reads a port from the environment variable `variableName`, and checks that it is free. */
export async function readFreePort(
  variableName: string,
  defaultPort: number,
): Promise<number> {
  const port = process.env[variableName] ?? defaultPort;
  try {
    return await findFreePort(Number(port));
  } catch {
    throw new PrerequisiteError(
      `Port ${port} is not available: stop the program that uses it, or set ${variableName} to another port.`,
    );
  }
}
