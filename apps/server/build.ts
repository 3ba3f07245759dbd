import { build } from 'esbuild';
import manifest from './package.json';

await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Workspace packages are TypeScript source, so they are bundled; Node loads every other dependency itself.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@family-safety/')),
});
