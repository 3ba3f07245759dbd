import { REPORT_INTERVALS_MIN } from '@family-safety/contract/devices';
import type { LucideIcon } from 'lucide-react-native';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import { useState, type ReactNode } from 'react';
import { Button } from '../../design/button';
import { IconTile } from '../../design/icon-tile';
import { ModalSheet } from '../../design/modal-sheet';
import { RadioGroup, RadioOption } from '../../design/radio-option';
import { Text } from '../../design/text';
import type { Tone } from '../../design/theme';
import { ErrorBanner } from '../../errors/error-banner';
import type { DeviceSummaryProps } from '../devices/device-summary';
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

export function ReportIntervalSheet({ device, onClose }: DeviceSummaryProps & { onClose: () => void }): ReactNode {
  const [updateDevice, { isLoading, error }] = useUpdateDeviceMutation();
  const [reportIntervalMin, setReportIntervalMin] = useState(
    REPORT_INTERVALS_MIN.find((intervalMin) => intervalMin === device.reportIntervalMin),
  );

  async function saveInterval(): Promise<void> {
    const result = await updateDevice({ deviceId: device.id, update: { reportIntervalMin } });
    if (!result.error) onClose();
  }

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label="Save" isBusy={isLoading} onPress={() => void saveInterval()} />
    </>
  );

  return (
    <ModalSheet title="Location updates" onClose={onClose} footer={footer}>
      <Text color="textMuted">
        {`How often ${device.childName}'s watch says where it is. SOS and Refresh location never wait for this.`}
      </Text>
      <RadioGroup>
        {REPORT_INTERVALS_MIN.map((intervalMin) => (
          <RadioOption
            key={intervalMin}
            leading={<IconTile icon={BATTERY_COSTS[intervalMin].icon} tone={BATTERY_COSTS[intervalMin].tone} />}
            title={formatReportInterval(intervalMin)}
            subtitle={BATTERY_COSTS[intervalMin].text}
            isSelected={intervalMin === reportIntervalMin}
            onSelect={() => setReportIntervalMin(intervalMin)}
          />
        ))}
      </RadioGroup>
    </ModalSheet>
  );
}
