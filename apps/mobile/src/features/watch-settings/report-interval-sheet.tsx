import { REPORT_INTERVALS_MIN } from '@family-safety/contract/devices';
import type { LucideIcon } from 'lucide-react-native';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../design/button';
import { IconTile } from '../../design/icon-tile';
import { ListRow } from '../../design/list-row';
import { ModalSheet } from '../../design/modal-sheet';
import { Text } from '../../design/text';
import { useTheme, type Tone } from '../../design/theme';
import { radius, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { ErrorBanner } from '../../errors/error-banner';
import type { DeviceProps } from '../devices/device-route';
import { useUpdateDeviceMutation } from '../devices/devices.api';

type ReportIntervalMin = (typeof REPORT_INTERVALS_MIN)[number];

const BATTERY_COSTS: Record<ReportIntervalMin, { icon: LucideIcon; tone: Tone; text: string }> = {
  1: { icon: BatteryLow, tone: 'warning', text: 'Quickest zone alerts. Uses the most battery.' },
  5: { icon: BatteryMedium, tone: 'primary', text: 'Saves battery. Zone alerts can take 5 minutes.' },
  15: { icon: BatteryFull, tone: 'success', text: 'Longest battery life. Zone alerts can take 15 minutes.' },
};

export function formatReportInterval(intervalMin: number): string {
  return intervalMin === 1 ? 'Every minute' : `Every ${intervalMin} minutes`;
}

export function ReportIntervalSheet({ device, onClose }: DeviceProps & { onClose: () => void }): ReactNode {
  const [updateDevice, { isLoading, error }] = useUpdateDeviceMutation();
  const [reportIntervalMin, setReportIntervalMin] = useState(
    REPORT_INTERVALS_MIN.find((intervalMin) => intervalMin === device.reportIntervalMin),
  );

  async function saveInterval(): Promise<void> {
    const result = await updateDevice({ deviceId: device.id, update: { reportIntervalMin } });
    if (!result.error) onClose();
  }

  return (
    <ModalSheet title="Location updates" onClose={onClose}>
      <Text color="textMuted">
        {`How often ${device.childName}'s watch says where it is. SOS and Refresh location never wait for this.`}
      </Text>
      <View role="radiogroup" style={styles.options}>
        {REPORT_INTERVALS_MIN.map((intervalMin) => (
          <IntervalOption
            key={intervalMin}
            intervalMin={intervalMin}
            isSelected={intervalMin === reportIntervalMin}
            onSelect={() => setReportIntervalMin(intervalMin)}
          />
        ))}
      </View>
      <ErrorBanner error={error} />
      <Button label="Save" isBusy={isLoading} onPress={() => void saveInterval()} />
    </ModalSheet>
  );
}

interface IntervalOptionProps {
  intervalMin: ReportIntervalMin;
  isSelected: boolean;
  onSelect: () => void;
}

function IntervalOption({ intervalMin, isSelected, onSelect }: IntervalOptionProps): ReactNode {
  const { colors } = useTheme();
  const { icon, tone, text } = BATTERY_COSTS[intervalMin];
  const title = formatReportInterval(intervalMin);
  return (
    <Touchable
      role="radio"
      label={`${title}, ${text}`}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, { borderColor: isSelected ? colors.primary : colors.border }]}
    >
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={text}
        trailing={
          isSelected ? <CircleCheck size={22} color={colors.primary} /> : <Circle size={22} color={colors.textMuted} />
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.small },
  option: { paddingHorizontal: spacing.medium, borderWidth: 1.5, borderRadius: radius.control },
});
