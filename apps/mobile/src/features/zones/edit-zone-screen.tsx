import type { SafeZone } from '@family-safety/contract/zones';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../design/icon-button';
import { ConfirmRequestSheet } from '../../forms/confirm-request-sheet';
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

  function closeAfterDeletion(): void {
    setIsConfirmingDeletion(false);
    closeScreen();
  }

  return (
    <>
      <ZoneEditor
        device={device}
        title="Edit safe zone"
        defaultValues={convertZoneToValues(zone)}
        headerAction={<IconButton label="Delete zone" icon={Trash} onPress={() => setIsConfirmingDeletion(true)} />}
        isDiscardGuarded={!deletion.isLoading && !deletion.isSuccess}
        onSave={(input) => updateZone({ ...zoneKey, input }).unwrap()}
      />
      {isConfirmingDeletion && (
        <ConfirmRequestSheet
          title={`Delete ${zone.name}?`}
          message={`Your family will no longer hear when ${device.childName} arrives there or leaves.`}
          confirmLabel="Delete"
          sendRequest={() => deleteZone(zoneKey).unwrap()}
          onSuccess={closeAfterDeletion}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
