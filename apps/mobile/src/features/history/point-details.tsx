import type { LocationPoint } from '@family-safety/contract/locations';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../design/chip';
import { IconButton } from '../../design/icon-button';
import { Slider } from '../../design/slider';
import { StatusLine } from '../../design/status-line';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { useBackButton } from '../../design/use-back-button';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import type { DeviceProps } from '../devices/device-route';
import { AccuracyChip } from '../locations/accuracy-chip';
import { isCoarse } from './segment-geometry';
import type { PointSelection } from './use-history-selection';

interface PointHeadingProps extends DeviceProps {
  point: LocationPoint;
  onClose: () => void;
}

export function PointHeading({ device, point: { recordedAt }, onClose }: PointHeadingProps): ReactNode {
  const { formatTime, formatCalendarDate, getCalendarDate } = useDateFormatter(device.timeZone);
  useBackButton(onClose);
  return (
    <View style={styles.row}>
      <View aria-live="polite" style={styles.flexible}>
        <Text role="heading" variant="title">
          {device.childName} at {formatTime(recordedAt)}
        </Text>
        <Text variant="label" color="textMuted">
          {formatCalendarDate(getCalendarDate(recordedAt))}
        </Text>
      </View>
      <IconButton label="Back to the day" icon={X} onPress={onClose} />
    </View>
  );
}

interface PointDetailsProps {
  selection: PointSelection;
  onChange: (selection: PointSelection) => void;
}

/** The selected point's source and accuracy, with controls that step through the other points of `selection`. */
export function PointDetails({ selection, onChange }: PointDetailsProps): ReactNode {
  const { points, pointIndex, placeName } = selection;
  const point = points[pointIndex];
  if (!point) return null;
  const ordinalText = `${pointIndex + 1} of ${points.length}`;

  function selectPoint(newPointIndex: number): void {
    onChange({ ...selection, pointIndex: newPointIndex });
  }

  return (
    <>
      <ChipRow>
        {placeName !== undefined && <Chip tone="success" icon={MapPin} text={placeName} />}
        <AccuracyChip location={point} />
        {points.length > 1 && <Chip text={ordinalText} label={`Location ${ordinalText}`} />}
      </ChipRow>
      {isCoarse(point) && <StatusLine icon={Info} tone="neutral" text="The watch could only tell the rough area" />}
      {points.length > 1 && (
        <View style={styles.row}>
          <IconButton
            label="Earlier location"
            icon={ChevronLeft}
            isDisabled={pointIndex === 0}
            onPress={() => selectPoint(pointIndex - 1)}
          />
          <View style={styles.flexible}>
            <Slider
              label="Location"
              steps={[...points.keys()]}
              value={pointIndex}
              valueText={ordinalText}
              hasHaptics={false}
              onChange={selectPoint}
            />
          </View>
          <IconButton
            label="Later location"
            icon={ChevronRight}
            isDisabled={pointIndex === points.length - 1}
            onPress={() => selectPoint(pointIndex + 1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium, paddingTop: spacing.small },
  flexible: { flex: 1 },
});
