import * as v from 'valibot';
import { parseInput } from '../parse-input';
import type { HttpServer } from './http-server';

/** Validates requests and responses with the routes' valibot schemas. Undeclared response fields are removed. */
export function registerSchemaCompilers(server: HttpServer): void {
  server.setValidatorCompiler<v.GenericSchema>(({ schema, httpPart = 'request' }) => {
    return (input) => ({ value: parseInput(schema, input, httpPart) });
  });
  server.setSerializerCompiler<v.GenericSchema>(({ schema }) => {
    return (output) => JSON.stringify(v.parse(schema, output));
  });
}
