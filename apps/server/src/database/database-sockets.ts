import { Socket } from 'node:net';

/** The open sockets of a process's connection pools. */
export class DatabaseSockets {
  private readonly sockets = new Set<Socket>();

  /** The `stream` option of node-postgres. */
  readonly createSocket = (): Socket => {
    const socket = new Socket();
    this.sockets.add(socket);
    return socket.once('close', () => this.sockets.delete(socket));
  };

  /** The pending queries fail as on any lost connection, and the pools open new connections on demand. */
  destroyAll(): void {
    for (const socket of this.sockets) socket.destroy();
  }
}
