import { darkColors, getPersonColor, lightColors, type ColorName } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

const SURFACES: ColorName[] = ['background', 'surface', 'surfaceMuted'];

/** Each text color, with the backgrounds on which it appears. */
const TEXT_BACKGROUNDS: [ColorName, ColorName[]][] = [
  ['text', SURFACES],
  ['textMuted', SURFACES],
  ['primary', [...SURFACES, 'primaryMuted']],
  ['success', [...SURFACES, 'successMuted']],
  ['warning', [...SURFACES, 'warningMuted']],
  ['danger', [...SURFACES, 'dangerMuted']],
  ['sleep', [...SURFACES, 'sleepMuted']],
  ['onPrimary', ['primary']],
  ['onReward', ['rewardGradientStart', 'rewardGradientEnd']],
  ['onAccent', ['sos']],
];

/** The relative luminance of a #RRGGBB color, as WCAG 2 defines it. */
function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(textColor: string, backgroundColor: string) {
  const luminances = [textColor, backgroundColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_themeName, colors) => {
  test.each(TEXT_BACKGROUNDS)('%s has a contrast of 4.5 on %j', (textName, backgroundNames) => {
    const contrasts = backgroundNames.map((name) => calculateContrast(colors[textName], colors[name]));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each([0, 1, 2, 3, 4])('an initial has a contrast of 4.5 on the person color %i', (colorIndex) => {
  expect(calculateContrast(lightColors.onAccent, getPersonColor(colorIndex))).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
