import { darkColors, lightColors } from '../../design/tokens';

/** The call screen is dark in both themes. */
export const callColors = {
  backgroundTop: '#2A3BA9',
  backgroundBottom: darkColors.background,
  textMuted: '#D3D9F5',
  halo: 'rgba(255, 255, 255, 0.09)',
  control: { backgroundColor: 'rgba(255, 255, 255, 0.16)', color: lightColors.onAccent },
  controlOverVideo: { backgroundColor: 'rgba(52, 55, 70, 0.85)', color: lightColors.onAccent },
  selected: { backgroundColor: lightColors.surface, color: lightColors.text },
  accept: { backgroundColor: '#0E8560', color: lightColors.onAccent },
  end: { backgroundColor: '#E5362B', color: lightColors.onAccent },
} as const;
