// The entry point of the fault tests' child process: the real server and clock, with stand-ins for outside services.
import { createFakeMailer } from '@family-safety/dev-server/fake-mailer';
import { createFakePushSender } from '@family-safety/dev-server/fake-push-sender';
import { createDiskFileStorage } from '../../src/adapters/disk-file-storage';
import { systemClock } from '../../src/adapters/system-clock';
import { parseServerConfig } from '../../src/config';
import { createTownIndex } from '../../src/features/addresses/town-index';
import { createLogger } from '../../src/logger';
import { startServer } from '../../src/start-server';
import { fakeTranscoder } from '../fake-transcoder';

await startServer({
  config: parseServerConfig(process.env),
  clock: systemClock,
  logger: createLogger('error'),
  mailer: createFakeMailer(),
  pushSender: createFakePushSender(),
  fileStorage: await createDiskFileStorage(String(process.env.MEDIA_DIRECTORY)),
  townIndex: await createTownIndex([{ name: 'Lotus Town', regionName: null, lat: 10.77, lng: 106.7 }]),
  transcoder: fakeTranscoder,
});
