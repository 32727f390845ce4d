import { once } from 'node:events';
import { createServer } from 'node:http';
import type { IncomingMessage, RequestListener, Server } from 'node:http';
import type { Socket } from 'node:net';
import { createProxyServer } from 'http-proxy-3';
import { LOOPBACK_HOST } from './ports';
import type { Closable } from './resources';

export type LoadStagePages = (
  httpServer: Server,
) => Promise<Closable & { handleRequest: RequestListener }>;

interface StageServerOptions {
  loadPages: LoadStagePages;
  port: number;
  /** Origins by path prefix. Proxying them keeps the phones same-origin. */
  proxyTargets: Record<string, string>;
}

export async function startStageServer({
  loadPages,
  port,
  proxyTargets,
}: StageServerOptions): Promise<Closable> {
  const findTarget = ({ url }: IncomingMessage): string | undefined =>
    Object.entries(proxyTargets).find(([prefix]) =>
      url?.startsWith(prefix),
    )?.[1];

  const proxy = createProxyServer({});
  // The phone sees a failed upstream connection as a dropped connection.
  proxy.on('error', (_error, _request, downstream) => downstream.destroy());

  const server = createServer();
  const pages = await loadPages(server);
  server.on('request', (request, response) => {
    const target = findTarget(request);
    if (target) {
      proxy.web(request, response, { target });
    } else {
      pages.handleRequest(request, response);
    }
  });
  server.on('upgrade', (request, socket, head) => {
    const target = findTarget(request);
    if (target) {
      proxy.ws(request, socket, head, { target });
    }
  });

  // closeAllConnections() omits upgraded sockets, so all of them are tracked here.
  const sockets = new Set<Socket>();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  return {
    async close() {
      await pages.close();
      sockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}
