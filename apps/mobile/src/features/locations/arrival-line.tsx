import { classifyArrival } from '@family-safety/contract/zones';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import { StatusLine } from '../../design/status-line';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import type { DeviceProps } from '../devices/device-route';

const APPEARANCES = {
  on_time: { icon: CircleCheck, tone: 'success' },
  late: { icon: ClockAlert, tone: 'neutral' },
} as const;

/** Compares the entry into the current zone with its arrival deadline. Shows nothing if no deadline applied. */
export function ArrivalLine({ device: { currentZone, timeZone } }: DeviceProps): ReactNode {
  const { formatMoment, formatTime } = useDateFormatter(timeZone);
  const now = useNow();
  if (!currentZone?.enteredAt || !currentZone.expectedAt) return null;
  const { enteredAt, expectedAt } = currentZone;
  const arrival = classifyArrival(new Date(enteredAt), new Date(expectedAt));
  const text = `Arrived ${formatMoment(enteredAt, now)}, expected by ${formatTime(expectedAt)}`;
  return <StatusLine {...APPEARANCES[arrival]} text={text} />;
}
