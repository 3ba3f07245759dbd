import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './tokens';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger' | 'sleep';

/** A background, and the color of text and icons on it. */
export interface ColorPair {
  backgroundColor: string;
  color: string;
}

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ColorPair>;
}

function createTheme(colors: Colors, isDark: boolean): Theme {
  return {
    isDark,
    colors,
    tones: {
      neutral: { backgroundColor: colors.surfaceMuted, color: colors.text },
      primary: { backgroundColor: colors.primaryMuted, color: colors.primary },
      success: { backgroundColor: colors.successMuted, color: colors.success },
      warning: { backgroundColor: colors.warningMuted, color: colors.warning },
      danger: { backgroundColor: colors.dangerMuted, color: colors.danger },
      sleep: { backgroundColor: colors.sleepMuted, color: colors.sleep },
    },
  };
}

const lightTheme = createTheme(lightColors, false);
const darkTheme = createTheme(darkColors, true);

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
