import * as v from 'valibot';
import { IdSchema, InstantSchema } from './primitives';
import { MINUTE_MS } from './time';

export const COMMAND_TIMEOUT_MS = 5 * MINUTE_MS;

/** The time after which the app shows "Watch did not answer". The command stays open until `COMMAND_TIMEOUT_MS`. */
export const LOCATE_TIMEOUT_MS = MINUTE_MS;

const CommandTypeSchema = v.picklist(['locate', 'ring', 'photo', 'power_off']);
export type CommandType = v.InferOutput<typeof CommandTypeSchema>;

const CommandStateSchema = v.picklist(['queued', 'sent', 'done', 'failed', 'expired']);
export type CommandState = v.InferOutput<typeof CommandStateSchema>;

/** The states of a command that the watch can still answer. */
export const OPEN_COMMAND_STATES: readonly CommandState[] = ['queued', 'sent'];

export const CommandSchema = v.object({
  id: IdSchema,
  deviceId: IdSchema,
  type: CommandTypeSchema,
  state: CommandStateSchema,
  /** Null if the server issued the command. */
  requestedBy: v.nullable(IdSchema),
  createdAt: InstantSchema,
  expiresAt: InstantSchema,
  /** The media path of the photo that the watch uploaded for a `photo` command. It gives 404 once that is deleted. */
  resultUrl: v.nullable(v.string()),
});
export type Command = v.InferOutput<typeof CommandSchema>;

/** A client can generate `id`, so that a retry returns the stored command. */
export const CommandInputSchema = v.strictObject({ id: v.optional(IdSchema), type: CommandTypeSchema });
export type CommandInput = v.InferOutput<typeof CommandInputSchema>;

export const CommandParamsSchema = v.object({ deviceId: IdSchema, commandId: IdSchema });

/** Server to watch: a command that a member or the server has requested. */
export const CommandFrameSchema = v.object({ cmd: CommandTypeSchema, id: v.string() });
