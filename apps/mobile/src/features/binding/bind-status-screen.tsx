import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { WatchIllustration } from '../../design/illustrations/watch-illustration';
import { useTheme } from '../../design/theme';
import { useTextSpace } from '../../design/use-text-space';
import { DeviceRoute, type DeviceProps } from '../devices/device-route';
import { useListDevicesQuery } from '../devices/devices.api';
import { useBindFlow } from './bind-flow';
import { BindStep } from './bind-step';
import { BoundStep } from './bound-step';
import { EnterCodeStep } from './enter-code-step';
import { FailedStep } from './failed-step';
import { PendingStep } from './pending-step';
import { SmsSetupStep } from './sms-setup-step';

export function BindStatusScreen(): ReactNode {
  const { form, requestDeletion } = useBindFlow();
  const { deviceId: requestId } = useLocalSearchParams<{ deviceId: string }>();
  const replacedDevice = useListDevicesQuery().data?.find((device) => device.replacementRequestId === requestId);
  // Both actions delete the route's device on the server, which `DeviceRoute` would report as a missing watch.
  if (form.formState.isSubmitting) return <BusyStep title="Asking the watch" />;
  if (requestDeletion.isLoading || requestDeletion.isSuccess) return <BusyStep title="Cancelling" />;
  if (replacedDevice) return <BoundStep device={replacedDevice} />;
  return <DeviceRoute screen={BindStatus} />;
}

function BindStatus({ device }: DeviceProps): ReactNode {
  if (device.bindState === 'bound') return <BoundStep device={device} />;
  if (device.bindState !== 'pending') return <FailedStep device={device} />;
  if (getCapabilities(device).bindMethod === 'prompt') return <PendingStep device={device} />;
  return device.isBindCodeSent ? <EnterCodeStep device={device} /> : <SmsSetupStep device={device} />;
}

function BusyStep({ title }: { title: string }): ReactNode {
  const { colors } = useTheme();
  const { isShort } = useTextSpace();
  const illustration = (
    <WatchIllustration>
      <ActivityIndicator size="large" color={colors.onAccent} />
    </WatchIllustration>
  );
  return (
    <BindStep stepNumber={3} illustration={illustration} title={title} message="This only takes a moment.">
      {isShort && <ActivityIndicator size="large" color={colors.primary} />}
    </BindStep>
  );
}
