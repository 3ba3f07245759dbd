import { Readable } from 'node:stream';
import { requireFamilyPermission } from '../../authorization/require-permission';
import type { Database } from '../../database/database';
import type { ServerContext } from '../../server-context';
import { listFamilyDeviceRows } from '../devices/devices.queries';
import type { DeviceRow } from '../devices/devices.tables';
import type { MembershipRow } from '../family/family.tables';
import { calculateRetentionCutoff } from '../locations/retention-cutoff';
import { buildMissingFilesText, buildReadmeText } from './archive-texts';
import { isDeviceStored, readLocationPages, readRecordPages, type ExportScope } from './export.queries';
import { buildWatchProfile, getAccountProfile, getFamilyProfile } from './profiles';
import { MEDIA_RECORDS, RECORD_SETS_BY_FILE_NAME } from './record-sets';
import { serializeGpx, serializeJsonArray } from './serialize-pages';
import { createZipStream, type ZipEntry } from './zip-stream';

export type ExportDependencies = Pick<ServerContext, 'database' | 'fileStorage' | 'logger'>;

const EXTENSIONS_BY_CONTENT_TYPE: Record<string, string> = {
  'image/jpeg': 'jpg',
  'audio/mp4': 'm4a',
  'audio/m4a': 'm4a',
  'audio/x-m4a': 'm4a',
  'audio/webm': 'webm',
  'audio/amr': 'amr',
};

function buildTextEntry(path: string, text: string | AsyncIterable<string>): ZipEntry {
  return { path, content: Readable.from(text, { objectMode: false }), isCompressible: true };
}

function buildJsonEntry(path: string, value: object): ZipEntry {
  return buildTextEntry(path, `${JSON.stringify(value, null, 2)}\n`);
}

function* generateRecordEntries(
  database: Database,
  device: DeviceRow,
  scope: ExportScope,
  directory: string,
): Generator<ZipEntry> {
  yield buildJsonEntry(`${directory}/watch.json`, buildWatchProfile(device));
  for (const [fileName, recordSet] of Object.entries(RECORD_SETS_BY_FILE_NAME)) {
    const pages = readRecordPages(database, recordSet, scope);
    yield buildTextEntry(`${directory}/${fileName}`, serializeJsonArray(pages));
  }
  yield buildTextEntry(`${directory}/locations.json`, serializeJsonArray(readLocationPages(database, scope)));
  const locationPages = readLocationPages(database, scope);
  yield buildTextEntry(`${directory}/locations.gpx`, serializeGpx(device.childName, locationPages));
}

/** Returns the paths of the unreadable files. One lost file must not prevent every later export. */
async function* generateMediaEntries(
  { database, fileStorage, logger }: ExportDependencies,
  scope: ExportScope,
  directory: string,
): AsyncGenerator<ZipEntry, string[]> {
  const missingPaths: string[] = [];
  for await (const mediaFiles of readRecordPages(database, MEDIA_RECORDS, scope)) {
    for (const { id, contentType } of mediaFiles) {
      if (!(await isDeviceStored(database, scope.deviceId))) return [];
      const path = `${directory}/media/${id}.${EXTENSIONS_BY_CONTENT_TYPE[contentType] ?? 'bin'}`;
      try {
        yield { path, content: await fileStorage.read(id), isCompressible: false };
      } catch (error) {
        logger.error({ err: error }, 'Media file unreadable during an export');
        missingPaths.push(path);
      }
    }
  }
  return missingPaths;
}

async function* generateEntries(
  dependencies: ExportDependencies,
  { userId, familyId }: MembershipRow,
  now: Date,
): AsyncGenerator<ZipEntry> {
  const { database } = dependencies;
  yield buildTextEntry('README.txt', buildReadmeText(now));
  yield buildJsonEntry('family.json', await getFamilyProfile(database, familyId));
  yield buildJsonEntry('account.json', await getAccountProfile(database, userId));

  const missingPaths: string[] = [];
  for (const [deviceIndex, device] of (await listFamilyDeviceRows(database, familyId)).entries()) {
    const directory = `watch-${deviceIndex + 1}`;
    const scope = { deviceId: device.id, retentionCutoff: calculateRetentionCutoff(now) };
    for (const entry of generateRecordEntries(database, device, scope, directory)) {
      if (await isDeviceStored(database, device.id)) yield entry;
    }
    missingPaths.push(...(yield* generateMediaEntries(dependencies, scope, directory)));
  }
  if (missingPaths.length > 0) yield buildTextEntry('MISSING-FILES.txt', buildMissingFilesText(missingPaths));
}

/** Returns a zip archive of the family's data, which is read from storage as the archive is consumed. */
export async function exportFamily(dependencies: ExportDependencies, userId: string, now: Date): Promise<Readable> {
  const membership = await requireFamilyPermission(dependencies.database, userId, 'export_data');
  return createZipStream(generateEntries(dependencies, membership, now));
}
