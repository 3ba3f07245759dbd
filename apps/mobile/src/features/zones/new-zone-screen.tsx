import type { ReactNode } from 'react';
import type { DeviceProps } from '../devices/device-route';
import { ZoneEditor } from './zone-editor';
import { ZoneEditorGuard } from './zone-editor-guard';
import { buildNewZoneValues } from './zone-form';
import { useCreateZoneMutation } from './zones.api';

export function NewZoneScreen({ device }: DeviceProps): ReactNode {
  const [createZone] = useCreateZoneMutation();
  return (
    <ZoneEditorGuard device={device}>
      {() => (
        <ZoneEditor
          device={device}
          title="New safe zone"
          defaultValues={buildNewZoneValues(device.lastLocation)}
          onSave={(input) => createZone({ deviceId: device.id, input }).unwrap()}
        />
      )}
    </ZoneEditorGuard>
  );
}
