import Star from 'lucide-react-native/icons/star';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Button } from '../../design/button';
import { playSuccessHaptic } from '../../design/haptics';
import { Confetti } from '../../design/illustrations/confetti';
import { Halo } from '../../design/illustrations/halo';
import { ModalSheet } from '../../design/modal-sheet';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { describeRewardDelivery } from './describe-watch-rewards';
import { formatPoints } from './format-points';

interface CelebrationSheetProps extends DeviceSummaryProps {
  points: number;
  onClose: () => void;
}

/** Reanimated skips the entering animations while the phone is set to reduce motion. */
export function CelebrationSheet({ device, points, onClose }: CelebrationSheetProps): ReactNode {
  const { colors } = useTheme();
  const title = `${formatPoints(points)} for ${device.childName}!`;
  useEffect(() => {
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <ModalSheet title={title} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <Text color="textMuted">{describeRewardDelivery(device)}</Text>
      <View style={styles.illustration}>
        <Confetti>
          <Halo size={160} tone="warning">
            <Animated.View entering={ZoomIn.springify().delay(150)} style={styles.star}>
              <Star size={124} color={colors.reward} fill={colors.reward} />
              <Text variant="headline" color="onReward" allowFontScaling={false} style={styles.points}>
                +{points}
              </Text>
            </Animated.View>
          </Halo>
        </Confetti>
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
  star: { alignItems: 'center', justifyContent: 'center' },
  points: { position: 'absolute' },
});
