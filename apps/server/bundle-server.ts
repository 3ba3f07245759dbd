import { build } from 'esbuild';
import manifest from './package.json';

/** Both parameters are relative to this directory, whose migrations/ and node_modules/ the bundle uses. */
export async function bundleServer(entryPoints: string[], outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: import.meta.dirname,
    entryPoints,
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    // Workspace packages are TypeScript source, so they are bundled; Node loads every other dependency itself.
    external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@family-safety/')),
  });
}
