import { bundleServer } from './bundle-server';

await bundleServer(['src/main.ts', 'src/cli.ts'], 'dist');
