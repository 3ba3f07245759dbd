import BottomSheet, { BottomSheetBackdrop, BottomSheetView, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from './divider';
import { ModalPortal } from './modal-host';
import { ScrollIntoViewContext } from './scroll-target';
import { Text } from './text';
import { spacing } from './tokens';
import { useBackButton } from './use-back-button';
import { useScrollContainer } from './use-scroll-container';
import { useSheetStyles } from './use-sheet-styles';

const MAX_HEIGHT_FRACTION = 0.8;

interface ModalSheetProps {
  title: string;
  /** Called when the user drags the handle down, taps outside the sheet or presses Android's back button. */
  onClose: () => void;
  /** Buttons that stay in view while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} accessibilityLabel="Close" appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/**
 * A sheet over the whole app, open while it is mounted. It is rendered outside the current screen, so its children
 * navigate with `router`, not with navigation hooks. A form with text fields is a screen, not a sheet.
 */
export function ModalSheet({ title, onClose, footer, children }: ModalSheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const sheetStyles = useSheetStyles();
  const bottomPadding = { paddingBottom: insets.bottom + spacing.large };
  const { scrollViewRef, scrollViewProps, hasOverflow, scrollIntoView } = useScrollContainer();
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ModalPortal hostName="sheets">
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        exiting={FadeOut.duration(150)}
        style={StyleSheet.absoluteFill}
      >
        {/* With `accessible`, screen readers would treat the sheet and its controls as one element. */}
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          enableContentPanningGesture={false}
          topInset={insets.top}
          backdropComponent={Backdrop}
          onClose={onClose}
          {...sheetStyles}
        >
          <BottomSheetView>
            <View style={{ maxHeight: windowHeight * MAX_HEIGHT_FRACTION }}>
              <ScrollView
                ref={scrollViewRef}
                bounces={false}
                persistentScrollbar
                {...scrollViewProps}
                contentContainerStyle={[styles.content, footer === undefined && bottomPadding]}
              >
                <Text role="heading" variant="title">
                  {title}
                </Text>
                <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
              </ScrollView>
              {footer !== undefined && hasOverflow && <Divider />}
              {footer !== undefined && <View style={[styles.content, styles.footer, bottomPadding]}>{footer}</View>}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </Animated.View>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium, paddingHorizontal: spacing.xlarge, paddingTop: spacing.small },
  footer: { paddingTop: spacing.large },
});
