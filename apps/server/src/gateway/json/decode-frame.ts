import { UplinkIdSchema } from '@family-safety/contract/watch-frame';
import { UplinkSchema, type Uplink } from '@family-safety/contract/watch-protocol';
import * as v from 'valibot';
import { AppError } from '../../app-error';
import { parseInput } from '../../parse-input';

type JsonFrame = Record<string, unknown>;

function isJsonObject(value: unknown): boolean {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

const JsonFrameSchema = v.pipe(
  v.string(),
  v.parseJson(undefined, 'Expected JSON'),
  v.custom<JsonFrame>(isJsonObject, 'Expected a JSON object'),
);

export function parseFrameText(text: string): JsonFrame {
  return parseInput(JsonFrameSchema, text, 'frame');
}

/** Reads `id` apart from the other fields, so that an invalid frame can be rejected by its `id`. */
export function readUplinkId(frame: JsonFrame): string | undefined {
  return v.is(UplinkIdSchema, frame.id) ? frame.id : undefined;
}

export function decodeUplink(frame: JsonFrame, connectionImei: string): Uplink {
  if (frame.imei !== undefined && frame.imei !== connectionImei) {
    throw new AppError('imei_mismatch', `Invalid imei: expected "${connectionImei}", the IMEI of this connection`);
  }
  // A frame with a `type` needs no copy.
  if ('type' in frame) return parseInput(UplinkSchema, frame, 'frame');
  const implicitType = 'ack' in frame ? 'ack' : 'location';
  return parseInput(UplinkSchema, { type: implicitType, ...frame }, 'frame');
}
