export const SERVER_PORT = process.env.PORT ?? '3000';
export const METRO_PORT = process.env.METRO_PORT ?? '8081';
export const SIMULATOR_PORT = process.env.SIMULATOR_PORT ?? '5173';

export const LOOPBACK_HOST = '127.0.0.1';

export function buildLoopbackUrl(port: string): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** The origins of the preview and of the simulator page. */
export const BROWSER_ORIGINS = [METRO_PORT, SIMULATOR_PORT].flatMap((port) => [
  buildLoopbackUrl(port),
  `http://localhost:${port}`,
]);
