import { IdSchema } from '@family-safety/contract/primitives';
import { HOUR_MS } from '@family-safety/contract/time';
import * as v from 'valibot';
import {
  deleteCachedDaysThrough,
  deleteCachedQueriesOfOtherDevices,
  findCachedQuery,
  listCachedQueries,
  prepareCachedQueryWriter,
  type WriteCachedQuery,
} from '../database/cached-queries';
import type { CachedQuery } from '../database/cached-queries.tables';
import type { LocalDatabase } from '../platform/local-database';
import { isDeviceRetained, PERSISTED_ENDPOINTS, type RetentionScope } from './persisted-endpoints';

/** A calendar day starts this long before UTC midnight in the easternmost time zone. */
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

const PRUNED_ENDPOINT_NAMES = Object.keys(PERSISTED_ENDPOINTS).filter(
  (endpointName) => PERSISTED_ENDPOINTS[endpointName]?.prune !== undefined,
);

const ArgumentSchema = v.object({ deviceId: v.nullish(v.string(), null), date: v.nullish(v.string(), null) });

export interface QueryResult {
  cacheKey: string;
  endpointName: string;
  argument: unknown;
  data: unknown;
  updatedAtMs: number;
}

function parseArgument(argument: unknown): Pick<CachedQuery, 'deviceId' | 'date'> {
  if (v.is(IdSchema, argument)) return { deviceId: argument, date: null };
  const result = v.safeParse(ArgumentSchema, argument);
  return result.success ? result.output : { deviceId: null, date: null };
}

/** Returns undefined for data that does not match the endpoint's schema, such as that of an older app version. */
function parseData({ endpointName, dataJson }: CachedQuery): unknown {
  const schema = PERSISTED_ENDPOINTS[endpointName]?.schema ?? v.never();
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), dataJson);
  return result.success ? result.output : undefined;
}

function serializeData(endpointName: string, data: unknown, scope: RetentionScope): string {
  return JSON.stringify(PERSISTED_ENDPOINTS[endpointName]?.prune?.(data, scope) ?? data);
}

/** The results of `PERSISTED_ENDPOINTS` in the local database. */
export class OfflineCache {
  private writeCachedQuery: WriteCachedQuery | null = null;

  constructor(private readonly localDatabase: LocalDatabase) {}

  readResult(cacheKey: string): Pick<QueryResult, 'data' | 'updatedAtMs'> | undefined {
    const row = findCachedQuery(this.localDatabase.getConnection(), cacheKey);
    if (!row) return undefined;
    const data = parseData(row);
    return data === undefined ? undefined : { data, updatedAtMs: row.updatedAtMs };
  }

  writeResults(results: QueryResult[], scope: RetentionScope): void {
    const rows = results.map(({ cacheKey, endpointName, argument, data, updatedAtMs }) => ({
      cacheKey,
      endpointName,
      ...parseArgument(argument),
      updatedAtMs,
      dataJson: serializeData(endpointName, data, scope),
    }));
    this.writeRows(rows.filter(({ deviceId }) => deviceId === null || isDeviceRetained(deviceId, scope)));
  }

  /** Deletes everything outside `scope`. */
  pruneResults(scope: RetentionScope): void {
    const connection = this.localDatabase.getConnection();
    deleteCachedDaysThrough(connection, new Date(scope.cutoffMs + MAX_UTC_OFFSET_MS).toISOString().slice(0, 10));
    if (scope.deviceIds) deleteCachedQueriesOfOtherDevices(connection, scope.deviceIds);

    const changedRows = listCachedQueries(connection, PRUNED_ENDPOINT_NAMES).flatMap((row) => {
      const data = parseData(row);
      // Invalid data cannot be pruned, so all of it is dropped.
      const dataJson = data === undefined ? 'null' : serializeData(row.endpointName, data, scope);
      return dataJson === row.dataJson ? [] : [{ ...row, dataJson }];
    });
    this.writeRows(changedRows);
  }

  private writeRows(rows: CachedQuery[]): void {
    if (rows.length === 0) return;
    const connection = this.localDatabase.getConnection();
    const writeCachedQuery = (this.writeCachedQuery ??= prepareCachedQueryWriter(connection));
    connection.transaction(() => rows.forEach(writeCachedQuery));
  }
}
