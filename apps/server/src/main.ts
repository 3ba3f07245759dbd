import { createDiskFileStorage } from './adapters/disk-file-storage';
import { createExpoPushSender } from './adapters/expo-push-sender';
import { createFfmpegTranscoder } from './adapters/ffmpeg-transcoder';
import { loadGeoNamesTowns } from './adapters/geonames-towns';
import { createS3FileStorage } from './adapters/s3-file-storage';
import { createSentryErrorReporter } from './adapters/sentry-error-reporter';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { systemClock } from './adapters/system-clock';
import { parseProductionConfig, type ProductionConfig } from './config';
import { exitOnUncaughtError } from './exit-on-uncaught-error';
import { createTownIndex } from './features/addresses/town-index';
import type { FileStorage } from './features/media/file-storage';
import { createLogger } from './logger';
import { startServer } from './start-server';
import { exitOnStartupError } from './startup-error';
import { stopOnSignal } from './stop-on-signal';

function createFileStorage(config: ProductionConfig): Promise<FileStorage> {
  const { S3_ENDPOINT: endpoint, S3_REGION: region, S3_BUCKET: bucket } = config;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = config;
  return endpoint && bucket && accessKeyId && secretAccessKey
    ? createS3FileStorage({ endpoint, region, bucket, credentials: { accessKeyId, secretAccessKey } })
    : createDiskFileStorage(config.MEDIA_DIRECTORY);
}

async function main(): Promise<void> {
  const config = parseProductionConfig(process.env);
  const errorReporter = await createSentryErrorReporter(config.SENTRY_DSN);
  const logger = createLogger(config.LOG_LEVEL, process.stdout, errorReporter);
  const server = await startServer({
    config,
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(config),
    pushSender: createExpoPushSender(config.EXPO_ACCESS_TOKEN),
    fileStorage: await createFileStorage(config),
    townIndex: await createTownIndex(loadGeoNamesTowns()),
    transcoder: createFfmpegTranscoder(),
  });
  exitOnUncaughtError(logger, errorReporter);
  stopOnSignal(async () => {
    await server.stop();
    await errorReporter.close();
  });
}

await main().catch(exitOnStartupError);
