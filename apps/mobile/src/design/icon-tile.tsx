import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type Tone } from './theme';
import { radius } from './tokens';

export function IconTile({ icon: Icon, tone }: { icon: LucideIcon; tone: Tone }): ReactNode {
  const { backgroundColor, color } = useTheme().tones[tone];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      <Icon size={20} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
});
