import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#F4F5F9',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEEF5',
  border: '#E1E4EE',
  /** The track of a switch that is off, and the handle of a sheet. */
  controlMuted: '#C9CEDD',
  text: '#151A2D',
  textMuted: '#5B6279',
  primary: '#3450DC',
  onPrimary: '#FFFFFF',
  primaryMuted: '#E8ECFF',
  success: '#0B7350',
  successMuted: '#DDF5E9',
  warning: '#8F5200',
  warningMuted: '#FFF0D4',
  danger: '#C4241B',
  dangerMuted: '#FFE7E4',
  sleep: '#6438CF',
  sleepMuted: '#EEE7FF',
  reward: '#F5B014',
  rewardGradientStart: '#FFDF8A',
  rewardGradientEnd: '#FFBC3B',
  onReward: '#3A2500',
  chartSteps: '#17A673',
  chartStepsBelowGoal: '#A4DFC4',
  chartExercise: '#F2695C',
  chartSleepDeep: '#6438CF',
  chartSleepLight: '#C2AEF8',
  chartAwake: '#FFC25E',
  sos: '#CF2419',
  /** Text and icons on a color that is the same in both themes, such as a child's color. */
  onAccent: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0D101B',
  surface: '#191D2D',
  surfaceMuted: '#252A3E',
  border: '#2C3249',
  controlMuted: '#454C69',
  text: '#F2F4FB',
  textMuted: '#A0A7BF',
  primary: '#93A6FF',
  onPrimary: '#0D1340',
  primaryMuted: '#232B55',
  success: '#5FD6A4',
  successMuted: '#12352B',
  warning: '#FFC25E',
  warningMuted: '#3B2C10',
  danger: '#FF8F85',
  dangerMuted: '#431B1B',
  sleep: '#BBA2FF',
  sleepMuted: '#2D2252',
  reward: '#F5B014',
  rewardGradientStart: '#F7CF6B',
  rewardGradientEnd: '#E9A322',
  onReward: '#3A2500',
  chartSteps: '#3CCB95',
  chartStepsBelowGoal: '#2B755B',
  chartExercise: '#FF8F85',
  chartSleepDeep: '#8059EC',
  chartSleepLight: '#C2AEF8',
  chartAwake: '#FFC25E',
  sos: '#CF2419',
  onAccent: '#FFFFFF',
};

const personColors = ['#B8347E', '#0A7F92', '#7A45D6', '#A85B00', '#4A7F1D'] as const;

/** `colorIndex` is a device's `colorIndex`, or a member's index in the family. */
export function getPersonColor(colorIndex: number): string {
  return personColors[colorIndex % personColors.length] ?? personColors[0];
}

export const spacing = { tiny: 4, small: 8, medium: 12, large: 16, xlarge: 20, xxlarge: 24, huge: 32 } as const;

export const radius = { tile: 12, control: 16, card: 24, sheet: 28, pill: 999 } as const;

export const shadows = {
  card: '0 2px 12px rgba(13, 16, 27, 0.05)',
  floating: '0 3px 12px rgba(13, 16, 27, 0.16)',
} as const;

export const MIN_TOUCH_TARGET = 48;

/** The height of a button or text field at the default text size. */
export const CONTROL_HEIGHT = 54;

export const DISABLED_OPACITY = 0.4;

// Android selects a bundled font by its family name alone, so each weight is a family and no style sets `fontWeight`.
const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 31, letterSpacing: -0.3 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  labelStrong: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
