import { bundleServer } from './bundle-server';

await bundleServer(['src/main.ts'], 'dist');
