import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../design/chip';
import { MIN_TOUCH_TARGET } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { useNumberFormatter } from '../../formatting/use-number-formatter';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { useHasPermission } from '../family/use-has-permission';

/** Shows the step goal. For an admin, it opens the editor. */
export function StepGoalChip({ device }: DeviceSummaryProps): ReactNode {
  const canEdit = useHasPermission('manage_devices');
  const formatNumber = useNumberFormatter();
  const goalText = formatNumber(device.stepGoal);
  if (!canEdit) return <Chip text={`Goal ${goalText}`} />;
  return (
    <Touchable
      label={`Change the goal of ${goalText} steps`}
      onPress={() => router.push(`/devices/${device.id}/health/goal`)}
      style={styles.target}
    >
      <Chip icon={Pencil} text={`Goal ${goalText}`} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' } });
