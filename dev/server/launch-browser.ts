import { buildLoopbackUrl, LOOPBACK_HOST, METRO_PORT, SERVER_PORT } from './development-ports';
import { launchProcesses } from './launch-processes';

launchProcesses({
  serverHost: LOOPBACK_HOST,
  publicUrl: buildLoopbackUrl(SERVER_PORT),
  metro: {
    command: `expo start --localhost --port ${METRO_PORT}`,
    directory: 'dev/preview',
    env: { EXPO_OFFLINE: '1' },
  },
  previewUrl: buildLoopbackUrl(METRO_PORT),
});
