import type { Upload } from '@family-safety/contract/media';
import type { HttpServer } from './http-server';

export function registerBodyParsers(server: HttpServer): void {
  // Many clients send "Content-Type: application/json" on every request. Fastify's parser rejects an empty body.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') done(null, undefined);
    else void parseJson(request, text, done);
  });

  server.addContentTypeParser<Buffer<ArrayBuffer>>(
    /^(image|audio)\//,
    { parseAs: 'buffer' },
    (request, bytes, done) => {
      const [contentType = ''] = String(request.headers['content-type']).toLowerCase().split(';');
      done(null, { contentType: contentType.trim(), bytes } satisfies Upload);
    },
  );
}
