import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import { useTheme } from './theme';
import { radius, shadows } from './tokens';

/** The props that give every bottom sheet the same look. */
export function useSheetStyles(): Pick<BottomSheetProps, 'backgroundStyle' | 'handleIndicatorStyle'> {
  const { colors } = useTheme();
  return {
    backgroundStyle: {
      backgroundColor: colors.surface,
      borderRadius: 0,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      boxShadow: shadows.floating,
    },
    handleIndicatorStyle: { width: 40, height: 5, backgroundColor: colors.controlMuted },
  };
}
