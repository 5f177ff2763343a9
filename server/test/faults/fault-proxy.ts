import { connect, createServer, type Socket } from 'node:net';

import { afterAll } from 'vitest';

import { listenOnLoopback } from '../support/loopback.js';

type ProxyMode = 'forward' | 'reset' | 'hang';

/** Relays TCP to the server of `targetUrl`, and can make that server look down or frozen. */
export async function startFaultProxy(targetUrl: string, defaultPort?: number) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || defaultPort) };
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function relay(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', (bytes) => mode === 'forward' && destination.write(bytes));
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  }

  function setMode(nextMode: ProxyMode) {
    mode = nextMode;
    if (mode === 'reset') {
      sockets.forEach((socket) => socket.destroy());
      sockets.clear();
    }
  }

  const server = createServer((client) => {
    if (mode === 'reset') {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect(target);
    relay(client, upstream);
    relay(upstream, client);
  });
  url.host = `127.0.0.1:${await listenOnLoopback(server)}`;
  afterAll(() => server.close());
  return { url: url.href, setMode };
}
