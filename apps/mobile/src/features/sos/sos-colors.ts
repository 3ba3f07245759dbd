import type { ColorPair } from '../../design/theme';
import { lightColors } from '../../design/tokens';

/** The colors of controls on the red SOS background, which is the same in both themes. */
export const SOS_BUTTON_COLORS = {
  primary: { backgroundColor: lightColors.onAccent, color: lightColors.sos },
  secondary: { backgroundColor: '#84110A', color: lightColors.onAccent },
} satisfies Record<string, ColorPair>;
