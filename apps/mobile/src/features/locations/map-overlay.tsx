import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface MapOverlayProps {
  /** Reports the covered height of the map, including the status bar. */
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** Floats `children` over the top of a map. */
export function MapOverlay({ onHeightChange, children }: MapOverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.overlay, { paddingTop: insets.top }]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });
