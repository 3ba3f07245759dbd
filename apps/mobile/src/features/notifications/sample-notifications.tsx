import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import LogIn from 'lucide-react-native/icons/log-in';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../design/card';
import { IconTile } from '../../design/icon-tile';
import { Halo } from '../../design/illustrations/halo';
import { Text } from '../../design/text';
import type { Tone } from '../../design/theme';
import { shadows, spacing } from '../../design/tokens';

const HALO_SIZE = 236;
const STACK_WIDTH = 272;

const SAMPLES: { icon: LucideIcon; tone: Tone; title: string; scale: number }[] = [
  { icon: LogIn, tone: 'success', title: 'Arrived at school', scale: 0.84 },
  { icon: Siren, tone: 'danger', title: 'SOS from your child', scale: 1 },
  { icon: BatteryLow, tone: 'warning', title: 'Watch battery is low', scale: 0.84 },
];

/** An illustration: three notifications, with an SOS in front. */
export function SampleNotifications(): ReactNode {
  return (
    <Halo size={HALO_SIZE} tone="primary">
      <View aria-hidden style={styles.stack}>
        {SAMPLES.map(({ icon, tone, title, scale }) => (
          <Card key={title} style={[styles.sample, { transform: [{ scale }] }]}>
            <IconTile icon={icon} tone={tone} />
            <Text variant="bodyStrong" maxFontSizeMultiplier={1}>
              {title}
            </Text>
          </Card>
        ))}
      </View>
    </Halo>
  );
}

const styles = StyleSheet.create({
  stack: { width: STACK_WIDTH },
  sample: { flexDirection: 'row', alignItems: 'center', padding: spacing.medium, boxShadow: shadows.floating },
});
