import { readFileSync } from 'node:fs';
import path from 'node:path';
import { SOS_SOUND_FILE_NAME } from '@family-safety/contract/notifications';
import sharp from 'sharp';
import config from '../app.config';

const WAV_FORMAT_OFFSET = 20;
const WAV_BYTE_RATE_OFFSET = 28;
const LINEAR_PCM_FORMAT = 1;

const pluginOptions = Object.fromEntries(config.plugins.filter(Array.isArray));

function resolveAppPath(relativePath: string) {
  return path.join(__dirname, '..', relativePath);
}

test('the app icon is 1024 pixels square without an alpha channel, as the App Store requires', async () => {
  const metadata = await sharp(resolveAppPath(config.icon)).metadata();

  expect(metadata).toMatchObject({ format: 'png', width: 1024, height: 1024, hasAlpha: false });
});

test.each([
  [config.android.adaptiveIcon.backgroundImage, 1024],
  [config.android.adaptiveIcon.foregroundImage, 1024],
  [config.android.adaptiveIcon.monochromeImage, 1024],
  [pluginOptions['expo-splash-screen'].image, 1024],
  [pluginOptions['expo-splash-screen'].dark.image, 1024],
  [pluginOptions['expo-notifications'].icon, 96],
])('%s is a PNG of %i pixels square', async (imagePath, sizePx) => {
  const metadata = await sharp(resolveAppPath(imagePath)).metadata();

  expect(metadata).toMatchObject({ format: 'png', width: sizePx, height: sizePx });
});

test('the SOS sound is linear PCM of less than 30 s, so that iOS plays it for a notification', () => {
  const wav = readFileSync(resolveAppPath(`assets/sounds/${SOS_SOUND_FILE_NAME}`));

  expect(wav.readUInt16LE(WAV_FORMAT_OFFSET)).toBe(LINEAR_PCM_FORMAT);
  expect(wav.length / wav.readUInt32LE(WAV_BYTE_RATE_OFFSET)).toBeLessThan(30);
});
