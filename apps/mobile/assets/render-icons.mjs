// Renders the PNG files in this directory from the SVG files in source/.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const ICON_SIZE_PX = 1024;
const NOTIFICATION_ICON_SIZE_PX = 96;

function resolvePath(relativePath) {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

function renderSource(sourceName, sizePx = ICON_SIZE_PX) {
  return sharp(resolvePath(`source/${sourceName}.svg`)).resize(sizePx);
}

/** Android's launcher masks an adaptive icon, and only the central 61% of each layer is always visible. */
function renderAdaptiveLayer(sourceName, sizePx) {
  const margin = (ICON_SIZE_PX - sizePx) / 2;
  return renderSource(sourceName, sizePx).extend({
    top: margin,
    right: margin,
    bottom: margin,
    left: margin,
    background: 'transparent',
  });
}

async function renderAppIcon() {
  const layers = await renderSource('background')
    .composite([{ input: resolvePath('source/mark.svg') }])
    .toBuffer();
  // The App Store rejects an icon that has an alpha channel.
  return sharp(layers).removeAlpha();
}

const imagesByFileName = {
  'icon.png': await renderAppIcon(),
  'adaptive-icon-background.png': renderSource('background'),
  'adaptive-icon-foreground.png': renderAdaptiveLayer('mark', 680),
  'adaptive-icon-monochrome.png': renderAdaptiveLayer('silhouette', 510),
  'notification-icon.png': renderSource('silhouette', NOTIFICATION_ICON_SIZE_PX),
  'splash-light.png': renderSource('splash-light'),
  'splash-dark.png': renderSource('splash-dark'),
};

for (const [fileName, image] of Object.entries(imagesByFileName)) {
  await image.png({ compressionLevel: 9 }).toFile(resolvePath(fileName));
}
