import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface LocalServer {
  port: number;
  url: string;
  /** Drops open connections too. A second call does nothing. */
  close(): Promise<void>;
}

/** Listens on the loopback interface. Port 0 selects a free port. */
export async function startLocalServer(listener: RequestListener, requestedPort = 0): Promise<LocalServer> {
  const server = createServer(listener).listen(requestedPort, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    port,
    url: `http://localhost:${port}`,
    async close() {
      if (!server.listening) return;
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
