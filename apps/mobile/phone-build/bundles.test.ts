import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpoTool } from './test/run-expo-tool';

// The Hermes compiler's Linux binary is for x86-64 only.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

let outputDirectory: string;

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'family-safety-bundles-'));
  await runExpoTool([
    'expo',
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    '--output-dir',
    outputDirectory,
  ]);
});

afterAll(() => rm(outputDirectory, { recursive: true }));

async function readExportedJson(relativePath: string) {
  return JSON.parse(await readFile(path.join(outputDirectory, relativePath), 'utf8'));
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let sourcePaths: string[];

  beforeAll(async () => {
    const { fileMetadata } = await readExportedJson('metadata.json');
    const sourceMap = await readExportedJson(`${fileMetadata[platform].bundle}.map`);
    sourcePaths = sourceMap.sources;
  });

  test('contains the routes', () => {
    expect(sourcePaths).toContain('/apps/mobile/src/app/sign-in/index.tsx');
  });

  test('contains the phone adapters', () => {
    expect(sourcePaths).toContain('/apps/mobile/src/adapters/secure-storage.ts');
  });

  test('contains no stand-in, test, web or server file of the project', () => {
    const projectPaths = sourcePaths.filter((sourcePath) => !sourcePath.includes('/node_modules/'));

    expect(
      projectPaths.filter((sourcePath) => /^\/(dev|e2e|apps\/server)\/|\/test\/|\.(test|web)\./.test(sourcePath)),
    ).toEqual([]);
  });

  test.each(['valibot', 'react-hook-form'])('contains one build of %s', (packageName) => {
    expect(sourcePaths.filter((sourcePath) => sourcePath.includes(`/node_modules/${packageName}/`))).toHaveLength(1);
  });

  test('contains no browser module', () => {
    const browserModulePattern = /\/node_modules\/(react-native-web|react-dom|maplibre-gl|sql\.js)\//;

    expect(sourcePaths.filter((sourcePath) => browserModulePattern.test(sourcePath))).toEqual([]);
  });
});
