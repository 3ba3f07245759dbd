import { lanNetwork } from 'lan-network';
import { METRO_PORT, SERVER_PORT } from './development-ports';
import { launchProcesses } from './launch-processes';

const { address } = await lanNetwork({ noDhcp: true });

launchProcesses({
  serverHost: '0.0.0.0',
  publicUrl: `http://${address}:${SERVER_PORT}`,
  metro: {
    command: `expo start --dev-client --lan --port ${METRO_PORT}`,
    directory: 'apps/mobile',
    isInteractive: true,
  },
});
