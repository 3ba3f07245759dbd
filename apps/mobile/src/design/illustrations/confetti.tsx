import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../theme';
import { getPersonColor, spacing } from '../tokens';

const PIECE_COUNT = 20;

/** Distributes the pieces over three rings of a 100-unit view box, each piece with another rotation. */
function buildPieceTransform(pieceIndex: number): string {
  const directionDegrees = (360 / PIECE_COUNT) * pieceIndex;
  const ringRadius = 37 + 5 * (pieceIndex % 3);
  return `rotate(${directionDegrees}) translate(${ringRadius} 0) rotate(${pieceIndex * 67})`;
}

/** Bursts once around `children`, which is square. With reduced motion, the pieces appear at their final positions. */
export function Confetti({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const pieceColors = [colors.reward, colors.primary, getPersonColor(0), colors.success];
  return (
    <View aria-hidden style={styles.container}>
      {children}
      <Animated.View entering={ZoomIn.duration(500)} style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
          {Array.from({ length: PIECE_COUNT }, (_, pieceIndex) => (
            <Rect
              key={pieceIndex}
              x={-2}
              y={-1}
              width={pieceIndex % 5 === 0 ? 2 : 4.5}
              height={2}
              rx={1}
              fill={pieceColors[pieceIndex % pieceColors.length]}
              transform={buildPieceTransform(pieceIndex)}
            />
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ container: { padding: spacing.xxlarge } });
