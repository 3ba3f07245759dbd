import { networkInterfaces } from 'node:os';
import { exitOnStartupError, StartupError } from '@family-safety/server/startup-error';
import { METRO_PORT, SERVER_PORT } from './development-ports';
import { launchProcesses } from './launch-processes';

function findLanAddress(): string | undefined {
  const assignments = Object.values(networkInterfaces()).flatMap((interfaceAssignments) => interfaceAssignments ?? []);
  return assignments.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const lanAddress =
  process.env.LAN_ADDRESS ??
  findLanAddress() ??
  exitOnStartupError(new StartupError('No IPv4 network address found. Connect to a network, or set LAN_ADDRESS.'));

launchProcesses({
  serverHost: '0.0.0.0',
  publicUrl: `http://${lanAddress}:${SERVER_PORT}`,
  metro: {
    command: `expo start --dev-client --lan --port ${METRO_PORT}`,
    directory: 'apps/mobile',
    env: { REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
    isInteractive: true,
  },
});
