import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalPortal } from '../../design/modal-host';
import { Text } from '../../design/text';
import { darkColors, MIN_TOUCH_TARGET, spacing } from '../../design/tokens';
import { useBackButton } from '../../design/use-back-button';
import { ViewerButton } from './viewer-button';
import { ZoomablePhoto, type PhotoPaging } from './zoomable-photo';

const FADE_DURATION_MS = 150;

interface PhotoViewerProps {
  mediaPath: string;
  title: string;
  subtitle: string;
  /** A `ViewerButton` at the end of the header. */
  action?: ReactNode;
  paging?: PhotoPaging;
  /** Set while a sheet is open above the viewer. Two modal siblings would hide each other from screen readers. */
  isCovered?: boolean;
  onClose: () => void;
}

/** A photo over the whole app, open while it is mounted. */
export function PhotoViewer({
  mediaPath,
  title,
  subtitle,
  action,
  paging,
  isCovered = false,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ModalPortal hostName="sheets">
      <Animated.View
        role="dialog"
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        aria-label="Photo"
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        style={[StyleSheet.absoluteFill, styles.viewer, { paddingTop, paddingBottom }]}
      >
        <StatusBar style="light" />
        <View style={styles.header}>
          <ViewerButton label="Close photo" icon={X} onPress={onClose} />
          <View style={styles.titles}>
            <Text
              role="heading"
              variant="bodyStrong"
              color="onAccent"
              isCentered
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
            <Text variant="label" isCentered maxFontSizeMultiplier={1.4} style={styles.subtitle}>
              {subtitle}
            </Text>
          </View>
          <View style={styles.action}>{action}</View>
        </View>
        <ZoomablePhoto key={mediaPath} mediaPath={mediaPath} paging={paging} onClose={onClose} />
      </Animated.View>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: '#000000' },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium, padding: spacing.large },
  titles: { flex: 1 },
  subtitle: { color: darkColors.textMuted },
  action: { minWidth: MIN_TOUCH_TARGET },
});
