import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { darkColors, radius } from '../../design/tokens';
import { useTextSpace } from '../../design/use-text-space';

const CORNERS_PATH =
  'M18 32v-8a6 6 0 0 1 6-6h8M68 18h8a6 6 0 0 1 6 6v8M82 68v8a6 6 0 0 1-6 6h-8M32 82h-8a6 6 0 0 1-6-6v-8';

/** A square that shows the camera's picture, `children`, behind four corner marks. */
export function Viewfinder({ children }: { children: ReactNode }): ReactNode {
  const width = useTextSpace().isShort ? '75%' : '100%';
  return (
    <View style={[styles.viewfinder, { width }]}>
      {children}
      <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path d={CORNERS_PATH} fill="none" stroke={darkColors.onAccent} strokeWidth={1.3} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    alignSelf: 'center',
    aspectRatio: 1,
    borderRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: darkColors.surface,
  },
});
