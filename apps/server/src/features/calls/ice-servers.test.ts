import { expect, test } from 'vitest';
import { parseServerConfig } from '../../config';
import { createIceServers } from './ice-servers';

const TURN_SECRET = 'the-shared-secret-of-the-test-relay';

function parseConfig(environment: Record<string, string>) {
  const requiredSettings = {
    DATABASE_URL: 'postgres://localhost/test',
    PUBLIC_URL: 'http://localhost',
    SECRET_KEY: 'k'.repeat(32),
  };
  return parseServerConfig({ ...requiredSettings, ...environment });
}

test('the credential is the HMAC-SHA1 of a username that expires in one hour', () => {
  const config = parseConfig({ TURN_URLS: 'turn:localhost:3478, turn:localhost:3478?transport=tcp', TURN_SECRET });

  const iceServers = createIceServers(config, '1', new Date(0));

  expect(iceServers).toEqual([
    {
      urls: ['turn:localhost:3478', 'turn:localhost:3478?transport=tcp'],
      username: '3600:call_1',
      credential: '43f/rAeMYtWkWX4cLlnNZNiJrMw=',
    },
  ]);
});

test('TURN_URLS without TURN_SECRET is refused', () => {
  expect(() => parseConfig({ TURN_URLS: 'turn:localhost:3478' })).toThrow('expected all or none');
});

test('a TURN_URLS entry without a scheme is refused', () => {
  expect(() => parseConfig({ TURN_URLS: 'localhost:3478', TURN_SECRET })).toThrow('TURN_URLS: expected turn:host:port');
});
