import { defineConfig } from '@playwright/test';
import { DISABLED_FEATURES_ARGUMENT } from './fixtures/disabled-features';
import { FAKE_MEDIA_ARGUMENTS } from './fixtures/fake-media-arguments';
import { findChromium } from './fixtures/find-chromium';

export default defineConfig({
  globalSetup: ['@family-safety/server/test/prepare-template-database', './fixtures/build-sites.ts'],
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    { name: 'relay', testDir: 'relay' },
    { name: 'screens', testDir: 'screens', testMatch: '*.screens.ts', use: { deviceScaleFactor: 1.5 } },
  ],
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Ho_Chi_Minh',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      // The map needs WebGL, which SwiftShader provides without a GPU. Phones draw text without hinting.
      args: [
        '--use-angle=swiftshader-webgl',
        '--enable-unsafe-swiftshader',
        '--font-render-hinting=none',
        DISABLED_FEATURES_ARGUMENT,
        ...FAKE_MEDIA_ARGUMENTS,
      ],
    },
  },
});
