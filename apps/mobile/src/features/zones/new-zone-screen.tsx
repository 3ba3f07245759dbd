import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { usePlatformServices } from '../../platform/platform-services';
import type { DeviceProps } from '../devices/device-route';
import { parseCoordinates } from './parse-coordinates';
import { ZoneEditor } from './zone-editor';
import { ZoneEditorGuard } from './zone-editor-guard';
import { buildNewZoneValues } from './zone-form';
import { useCreateZoneMutation } from './zones.api';

/** The `center` and `name` search parameters prefill the form. The default center is the child's last location. */
export function NewZoneScreen({ device }: DeviceProps): ReactNode {
  const { center = '', name = '' } = useLocalSearchParams<{ center?: string; name?: string }>();
  const [createZone] = useCreateZoneMutation();
  // Every attempt sends the same id, so a retry after a lost response adds no second zone.
  const [zoneId] = useState(usePlatformServices().generateId);
  return (
    <ZoneEditorGuard device={device}>
      {() => (
        <ZoneEditor
          device={device}
          title="New safe zone"
          defaultValues={{ ...buildNewZoneValues(parseCoordinates(center) ?? device.lastLocation), name }}
          onSave={(input) => createZone({ deviceId: device.id, input: { ...input, id: zoneId } }).unwrap()}
        />
      )}
    </ZoneEditorGuard>
  );
}
