import * as v from 'valibot';
import { SECOND_MS } from './time';

/** The limit of a JSON request body and of a socket frame. */
export const MAX_JSON_BYTES = 64 * 1024;

/** The time from opening a socket to its `authenticate` frame. */
export const AUTHENTICATION_TIMEOUT_MS = 10 * SECOND_MS;

/** The WebSocket close codes that the server uses on the app's socket and on the watch's. */
export const CLOSE_CODES = {
  /** Reconnect with backoff: the server is stopping, failed, or may have missed events. */
  reconnect: 1012,
  /** The first frame was not a valid `authenticate`, or its credential is invalid or revoked. */
  unauthenticated: 4401,
  /** No `authenticate` frame arrived within `AUTHENTICATION_TIMEOUT_MS`. */
  authenticationTimeout: 4408,
  /** The same watch has opened a newer connection. */
  superseded: 4409,
} as const;

const JsonTextSchema = v.pipe(v.string(), v.parseJson());

/** Parses the JSON text of a socket frame. Returns null if `text` is not JSON or does not match `schema`. */
export function parseJsonFrame<Frame>(schema: v.GenericSchema<unknown, Frame>, text: unknown): Frame | null {
  const json = v.safeParse(JsonTextSchema, text);
  if (!json.success) return null;
  const result = v.safeParse(schema, json.output);
  return result.success ? result.output : null;
}
