import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { parseProductionConfig } from './config';

const exampleEnvironment = parseEnv(readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8'));
const validEnvironment = { ...exampleEnvironment, SECRET_KEY: '7f3a'.repeat(16) };

test('.env.example is valid once it has a secret', () => {
  expect(parseProductionConfig(validEnvironment)).toMatchObject({ PORT: 3000, HOST: '127.0.0.1' });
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
])('%s=%j is refused by name', ([name, value]) => {
  expect(() => parseProductionConfig({ ...validEnvironment, [name]: value })).toThrow(name);
});
