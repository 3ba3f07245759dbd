import type { SafeZone } from '@family-safety/contract/zones';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../../design/confirm-sheet';
import { IconButton } from '../../design/icon-button';
import { describeError } from '../../errors/describe-error';
import { useCloseScreen } from '../../forms/use-close-screen';
import type { DeviceProps } from '../devices/device-route';
import { ZoneEditor } from './zone-editor';
import { ZoneEditorGuard } from './zone-editor-guard';
import { convertZoneToValues } from './zone-form';
import { useDeleteZoneMutation, useUpdateZoneMutation } from './zones.api';

export function EditZoneScreen({ device }: DeviceProps): ReactNode {
  const { zoneId } = useLocalSearchParams<{ zoneId: string }>();
  return (
    <ZoneEditorGuard device={device}>
      {(zones) => (
        <ExistingZoneEditor key={zoneId} device={device} initialZone={zones.find(({ id }) => id === zoneId)} />
      )}
    </ZoneEditorGuard>
  );
}

function ExistingZoneEditor({ device, initialZone }: DeviceProps & { initialZone: SafeZone | undefined }): ReactNode {
  // A deleted zone leaves the cache before this screen has closed, so the screen keeps the zone that it opened with.
  const [zone] = useState(initialZone);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [updateZone] = useUpdateZoneMutation();
  const [deleteZone, deletion] = useDeleteZoneMutation();
  const closeScreen = useCloseScreen();
  if (!zone) return <Redirect href={`/devices/${device.id}/zones`} />;
  const zoneKey = { deviceId: device.id, zoneId: zone.id };

  async function confirmDeletion(): Promise<void> {
    const { error } = await deleteZone(zoneKey);
    if (error) return;
    setIsConfirmingDeletion(false);
    closeScreen();
  }

  function requestDeletion(): void {
    deletion.reset();
    setIsConfirmingDeletion(true);
  }

  return (
    <>
      <ZoneEditor
        device={device}
        title="Edit safe zone"
        defaultValues={convertZoneToValues(zone)}
        headerAction={<IconButton label="Delete zone" icon={Trash} onPress={requestDeletion} />}
        isDiscardGuarded={!deletion.isLoading && !deletion.isSuccess}
        onSave={(input) => updateZone({ ...zoneKey, input }).unwrap()}
      />
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={`Delete ${zone.name}?`}
          message={`Your family will no longer hear when ${device.childName} arrives there or leaves.`}
          confirmLabel="Delete"
          isBusy={deletion.isLoading}
          errorMessage={deletion.error && describeError(deletion.error)}
          onConfirm={() => void confirmDeletion()}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
