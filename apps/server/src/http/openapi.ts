import { WATCH_ROUTE_PREFIX } from '@family-safety/contract/watch-protocol';
import swagger from '@fastify/swagger';
import { ErrorResponseSchema } from '@family-safety/contract/errors';
import { UploadSchema } from '@family-safety/contract/media';
import { NoContentSchema } from '@family-safety/contract/primitives';
import { toJsonSchema } from '@valibot/to-json-schema';
import type { FastifySchema } from 'fastify';
import type { GenericSchema } from 'valibot';
import { PUBLIC_ROUTES } from './authentication';
import type { HttpServer } from './http-server';

function convertSchema(schema: unknown): object {
  if (schema === NoContentSchema) return { type: 'null' };
  if (schema === UploadSchema) return { type: 'string', format: 'binary' };
  // Transformations and custom checks have no JSON Schema equivalent.
  return toJsonSchema(schema as GenericSchema, { typeMode: 'input', errorMode: 'ignore' });
}

function convertSchemas(schemas: object): Record<string, object> {
  const definedEntries = Object.entries(schemas).filter(([, schema]) => schema !== undefined);
  return Object.fromEntries(definedEntries.map(([key, schema]) => [key, convertSchema(schema)]));
}

function convertRouteSchema({ params, querystring, body, response, ...annotations }: FastifySchema): FastifySchema {
  return {
    ...annotations,
    ...convertSchemas({ params, querystring, body }),
    response: convertSchemas({ ...(response as object | undefined), default: ErrorResponseSchema }),
  };
}

export async function registerOpenApi(server: HttpServer): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Family Safety Tracker API', version: '1' },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' }, watch: { type: 'http', scheme: 'basic' } },
      },
    },
    transform: ({ url, route }) => {
      const isPublic = PUBLIC_ROUTES.includes(`${String(route.method)} ${url}`);
      const schemeName = url.startsWith(WATCH_ROUTE_PREFIX) ? 'watch' : 'session';
      return {
        url,
        schema: { ...convertRouteSchema(route.schema ?? {}), security: isPublic ? [] : [{ [schemeName]: [] }] },
      };
    },
  });
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
}
