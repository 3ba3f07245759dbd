import { readdirSync } from 'node:fs';
import path from 'node:path';

const SHARD_PATHS = listFiles(__dirname).filter((filePath) => path.basename(filePath).startsWith('shard-'));

function listFiles(directory: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((filePath) => path.join(directory, filePath))
    .sort();
}

function isScreenTest(filePath: string) {
  const isAdapterTest = path.basename(path.dirname(filePath)) === 'adapters';
  return filePath.endsWith('.test.tsx') && !filePath.endsWith('.android.test.tsx') && !isAdapterTest;
}

/**
 * Declares the screen tests of the shard at `shardPath`, which then share one module registry. Jest loads the app
 * again for each test file, and that would be a third of their time.
 */
export function describeShard(shardPath: string) {
  const appDirectory = path.join(__dirname, '../..');
  const testPaths = ['src', 'test']
    .flatMap((directoryName) => listFiles(path.join(appDirectory, directoryName)))
    .filter(isScreenTest)
    .filter((_testPath, index) => SHARD_PATHS[index % SHARD_PATHS.length] === shardPath);

  for (const testPath of testPaths) describe(path.relative(appDirectory, testPath), () => void require(testPath));
}
