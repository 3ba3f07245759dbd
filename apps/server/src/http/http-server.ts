import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyTypeProvider,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { GenericSchema, InferOutput } from 'valibot';
import type { WatchBinding } from '../features/devices/watch-identity';

export interface ValibotTypeProvider extends FastifyTypeProvider {
  validator: this['schema'] extends GenericSchema ? InferOutput<this['schema']> : unknown;
  serializer: this['schema'] extends GenericSchema ? InferOutput<this['schema']> : unknown;
}

export type HttpServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ValibotTypeProvider
>;

declare module 'fastify' {
  interface FastifyRequest {
    /** `userId` and `sessionId` come from the verified session. Both are empty on a public route. */
    userId: string;
    sessionId: string;
    /** The authenticated watch, on the routes under `WATCH_ROUTE_PREFIX` only. */
    watch: WatchBinding;
    /** The injected clock's current time. */
    readonly now: Date;
  }
}
