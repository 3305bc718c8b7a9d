import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

async function listenBriefly(host: string, port: number): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function freePort(host: string): Promise<number> {
  return listenBriefly(host, 0);
}

/** The system's reason why nothing can listen at this address, or null if something can. */
export async function portProblem(host: string, port: number): Promise<Error | null> {
  try {
    await listenBriefly(host, port);
    return null;
  } catch (error) {
    return error as Error;
  }
}
