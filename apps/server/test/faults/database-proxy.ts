import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import { FrameLog } from '../frame-log';

const DEFAULT_POSTGRESQL_PORT = 5432;

interface DatabaseProxy {
  /** The database's URL through the proxy. */
  url: string;
  countConnections(): number;
  /** The open connections discard what their clients send, and stay open. New connections work. */
  stopForwarding(): void;
  /** The open connections also withhold what PostgreSQL sends. */
  stopResponses(): void;
  /** The connections that `stopForwarding` has affected and that are still open. */
  countStalledConnections(): number;
  waitForDiscardedText(text: string): Promise<unknown>;
  /** Edits what the clients send. `replacement` must have the length of `text`, because messages state their length. */
  replaceText(text: string, replacement: string): void;
  /** Closes the open connections and refuses new ones. */
  close(): void;
}

/** Starts a loopback TCP proxy in front of `databaseUrl`, until the end of the test. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const url = new URL(databaseUrl);
  const upstreamAddress = { host: url.hostname, port: Number(url.port || DEFAULT_POSTGRESQL_PORT), noDelay: true };
  const clientSockets = new Set<Socket>();
  const upstreamSockets = new Set<Socket>();
  const discardedChunks = new FrameLog<string>();
  let stalledSockets = new Set<Socket>();
  let editChunk = (chunk: string): string => chunk;

  const server = createServer({ noDelay: true }, (clientSocket) => {
    const upstreamSocket = connect(upstreamAddress);
    clientSockets.add(clientSocket);
    upstreamSockets.add(upstreamSocket);
    upstreamSocket.on('error', () => clientSocket.destroy()).pipe(clientSocket);
    clientSocket.setEncoding('latin1').on('data', (chunk: string) => {
      if (stalledSockets.has(clientSocket)) discardedChunks.add(chunk);
      else upstreamSocket.write(editChunk(chunk), 'latin1');
    });
    clientSocket.on('error', () => upstreamSocket.destroy());
    clientSocket.on('close', () => {
      clientSockets.delete(clientSocket);
      upstreamSocket.destroy();
    });
  });

  function close(): void {
    server.close();
    for (const socket of clientSockets) socket.destroy();
  }

  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(close);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.toString(),
    countConnections: () => clientSockets.size,
    stopForwarding() {
      stalledSockets = new Set(clientSockets);
    },
    stopResponses() {
      for (const socket of upstreamSockets) socket.unpipe();
    },
    countStalledConnections: () => [...stalledSockets].filter((socket) => clientSockets.has(socket)).length,
    waitForDiscardedText: (text) => discardedChunks.take((chunk) => chunk.includes(text)),
    replaceText(text, replacement) {
      editChunk = (chunk) => chunk.replace(text, replacement);
    },
    close,
  };
}
