import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Button } from '../../design/button';
import { EmptyState } from '../../design/empty-state';
import { IconIllustration } from '../../design/illustrations/icon-illustration';
import type { DeviceSummary } from '../devices/device-summary';

export function AlertsEmptyState({ devices }: { devices: DeviceSummary[] }): ReactNode {
  return (
    <EmptyState
      illustration={<IconIllustration icon={Bell} tone="primary" />}
      title="No alerts yet"
      message="You'll hear when your child enters or leaves a safe zone, or the watch needs you."
    >
      {devices.map(({ id, childName }) => (
        <Button
          key={id}
          variant="secondary"
          icon={ShieldCheck}
          label={`${childName}'s safe zones`}
          onPress={() => router.push(`/devices/${id}/zones`)}
        />
      ))}
    </EmptyState>
  );
}
