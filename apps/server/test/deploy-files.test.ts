import { execFileSync } from 'node:child_process';
import { appendFileSync, cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import rootManifest from '../../../package.json';
import { parseProductionConfig } from '../src/config';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');
const DEPLOY_DIRECTORY = path.join(ROOT_DIRECTORY, 'deploy');

/** What docs/deployment.md tells the operator to add to `.env.example`. */
const REQUIRED_SETTINGS = {
  POSTGRES_PASSWORD: 'a'.repeat(64),
  SECRET_KEY: 'b'.repeat(64),
  TURN_SECRET: 'c'.repeat(64),
  TURN_URLS: 'turn:family.example.org:3478',
  OPERATOR_NAME: 'Linh Tran',
  OPERATOR_EMAIL: 'linh@example.org',
};

function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'family-safety-deploy-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

function resolveServices(settings: Record<string, string> = {}) {
  const directory = createTemporaryDirectory();
  cpSync(DEPLOY_DIRECTORY, directory, { recursive: true });
  cpSync(path.join(ROOT_DIRECTORY, '.env.example'), path.join(directory, '.env'));
  for (const [name, value] of Object.entries({ ...REQUIRED_SETTINGS, ...settings })) {
    appendFileSync(path.join(directory, '.env'), `${name}=${value}\n`);
  }
  const output = execFileSync('docker-compose', ['config', '--format=json'], { cwd: directory, stdio: 'pipe' });
  return JSON.parse(output.toString()).services;
}

/** Runs the script of the `caddy` service, with `subcommand` instead of `run`. */
function runCaddyScript(subcommand: 'adapt' | 'validate', publicUrl: string) {
  const { command, environment } = resolveServices({ PUBLIC_URL: publicUrl }).caddy;
  const script = command
    .at(-1)
    .replaceAll('$$', '$')
    .replace('caddy run --config /etc/caddy/', `caddy ${subcommand} --config `);
  const env = { ...environment, PATH: process.env.PATH, HOME: createTemporaryDirectory() };
  return execFileSync('sh', ['-c', script], { cwd: DEPLOY_DIRECTORY, env, stdio: 'pipe' }).toString();
}

test('the server accepts the settings that Compose gives it', () => {
  const config = parseProductionConfig(resolveServices().server.environment);

  expect(new URL(config.DATABASE_URL).hostname).toBe('postgres');
});

test.for(['POSTGRES_PASSWORD', 'TURN_SECRET', 'PUBLIC_URL'])('Compose names a missing %s', (name) => {
  expect(() => resolveServices({ [name]: '' })).toThrow(name);
});

test('only Caddy publishes ports', () => {
  const services = resolveServices();

  expect(Object.keys(services).filter((name) => services[name].ports)).toEqual(['caddy']);
});

test('the SeTracker file publishes SETRACKER_PORT', () => {
  const { server } = resolveServices({ COMPOSE_FILE: 'compose.yaml:compose.setracker.yaml', SETRACKER_PORT: '5093' });

  expect(server.ports).toMatchObject([{ published: '5093', target: 5093 }]);
});

test('the Caddyfile is valid', () => {
  expect(runCaddyScript('validate', 'https://family.example.org')).toContain('Valid configuration');
});

test('Caddy serves every path of a PUBLIC_URL with a trailing slash', () => {
  const { apps } = JSON.parse(runCaddyScript('adapt', 'https://family.example.org/'));

  expect(apps.http.servers.srv0.routes[0].match).toEqual([{ host: ['family.example.org'] }]);
});

test('Caddy does not start with a path in PUBLIC_URL', () => {
  expect(() => runCaddyScript('adapt', 'https://example.org/family')).toThrow('received https://example.org/family');
});

test('the image runs the command of `npm start`', () => {
  const dockerfile = readFileSync(path.join(DEPLOY_DIRECTORY, 'Dockerfile'), 'utf8');

  const imageCommand = JSON.parse(dockerfile.split('\nCMD ')[1]).join(' ');

  expect(`exec ${imageCommand}`).toBe(rootManifest.scripts.start);
});
