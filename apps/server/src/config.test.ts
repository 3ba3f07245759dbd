import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { parseProductionConfig } from './config';

const exampleEnvironment = parseEnv(readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8'));
const validEnvironment = { ...exampleEnvironment, SECRET_KEY: '7f3a'.repeat(16) };

test('.env.example is valid once it has a secret', () => {
  expect(parseProductionConfig(validEnvironment)).toMatchObject({ PORT: 3000, HOST: '127.0.0.1' });
});

test('the default settings open no SeTracker listener', () => {
  expect(parseProductionConfig(validEnvironment).SETRACKER_PORT).toBeUndefined();
});

test('the default settings open no metrics listener', () => {
  expect(parseProductionConfig(validEnvironment).METRICS_PORT).toBeUndefined();
});

test('the example secret is refused', () => {
  expect(() => parseProductionConfig(exampleEnvironment)).toThrow('SECRET_KEY');
});

test.for([
  ['SECRET_KEY', ''],
  ['SECRET_KEY', 'too-short'],
  ['PUBLIC_URL', 'http://family.example.org'],
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://localhost/family_safety'],
  ['PORT', '70000'],
  ['SMTP_HOST', ''],
  ['METRICS_PORT', 'on'],
  ['SENTRY_DSN', 'not-a-dsn'],
  ['OPERATOR_EMAIL', 'nobody'],
])('%s=%j is refused by name', ([name, value]) => {
  expect(() => parseProductionConfig({ ...validEnvironment, [name]: value })).toThrow(name);
});

test.for([
  ['https://family.example.org/', 'https://family.example.org'],
  ['https://example.org/family/', 'https://example.org/family'],
])('PUBLIC_URL=%s is normalized to %s', ([publicUrl, expectedUrl]) => {
  expect(parseProductionConfig({ ...validEnvironment, PUBLIC_URL: publicUrl }).PUBLIC_URL).toBe(expectedUrl);
});

test('an S3 bucket without credentials is refused', () => {
  const environment = { ...validEnvironment, S3_ENDPOINT: 'https://s3.example.org', S3_BUCKET: 'media' };

  expect(() => parseProductionConfig(environment)).toThrow('S3_ACCESS_KEY_ID');
});
