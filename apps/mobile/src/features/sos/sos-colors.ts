import type { ColorPair } from '../../design/theme';
import { lightColors } from '../../design/tokens';

/** The same in both themes. `primary` and `secondary` are for the red card, `onScreen` for a screen's background. */
export const SOS_BUTTON_COLORS = {
  primary: { backgroundColor: lightColors.onAccent, color: lightColors.sos },
  secondary: { backgroundColor: '#84110A', color: lightColors.onAccent },
  onScreen: { backgroundColor: lightColors.sos, color: lightColors.onAccent },
} satisfies Record<string, ColorPair>;
