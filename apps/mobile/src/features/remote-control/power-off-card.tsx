import type { Device } from '@family-safety/contract/devices';
import Info from 'lucide-react-native/icons/info';
import Power from 'lucide-react-native/icons/power';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../../design/confirm-sheet';
import { StatusLine } from '../../design/status-line';
import type { DeviceProps } from '../devices/device-route';
import { useUnresolvedSos } from '../sos/use-unresolved-sos';
import { CommandCard } from './command-card';
import { useRemoteCommand } from './use-remote-command';

function describeRestriction({ online, poweredOff }: Device, hasUnresolvedSos: boolean): string | null {
  if (poweredOff) return 'The watch is already off';
  if (hasUnresolvedSos) return 'Not possible during an SOS';
  return online ? null : 'Not possible while the watch is offline';
}

export function PowerOffCard({ device }: DeviceProps): ReactNode {
  const command = useRemoteCommand(device, 'power_off');
  const restriction = describeRestriction(device, useUnresolvedSos(device.id) !== undefined);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmPowerOff(): void {
    setIsConfirming(false);
    command.sendCommand();
  }

  return (
    <>
      <CommandCard
        command={command}
        title="Power off"
        subtitle="Stays off until switched on by hand"
        icon={Power}
        tone="danger"
        isDisabled={restriction !== null}
        onPress={() => setIsConfirming(true)}
      >
        {restriction !== null && <StatusLine icon={Info} tone="neutral" text={restriction} />}
      </CommandCard>
      {isConfirming && (
        <ConfirmSheet
          title={`Power off ${device.childName}'s watch?`}
          message={`You won't see where ${device.childName} is, and calls, messages and SOS will stop working until it's switched on by hand.`}
          confirmLabel="Power off the watch"
          cancelLabel="Keep it on"
          onConfirm={confirmPowerOff}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
