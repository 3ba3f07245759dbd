import type { LucideIcon } from 'lucide-react-native';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconTile } from './icon-tile';
import { ListRow } from './list-row';
import { useTheme, type Tone } from './theme';
import { radius, shadows, spacing } from './tokens';

const TOAST_DURATION_MS = 5000;

export interface Toast {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message?: string;
  /** A press always dismisses the toast. */
  onPress?: () => void;
}

type ShowToast = (toast: Toast) => void;

const ShowToastContext = createContext<ShowToast | null>(null);

/** Returns the function that shows a toast at the top of the screen, in place of the current one. */
export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.title);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && <ToastCard toast={toast} onDismiss={() => setToast(null)} />}
    </ShowToastContext>
  );
}

function ToastCard({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  function handlePress(): void {
    onDismiss();
    toast.onPress?.();
  }

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[
        styles.card,
        { top: insets.top + spacing.small, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <ListRow
        leading={<IconTile icon={toast.icon} tone={toast.tone} />}
        title={toast.title}
        subtitle={toast.message}
        trailing={null}
        onPress={handlePress}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: spacing.large,
    right: spacing.large,
    paddingHorizontal: spacing.medium,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
  },
});
