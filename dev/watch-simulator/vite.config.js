import { defineConfig } from 'vite';

// An older target rewrites `light-dark()` in a way that ignores the watch display's own `color-scheme`.
export default defineConfig({ build: { cssTarget: 'chrome123' } });
