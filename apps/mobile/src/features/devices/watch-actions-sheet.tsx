import { router, type Href } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '../../design/divider';
import { IconTile } from '../../design/icon-tile';
import { ListRow } from '../../design/list-row';
import { ModalSheet } from '../../design/modal-sheet';
import { useShowToast } from '../../design/toast';
import { ConfirmRequestSheet } from '../../forms/confirm-request-sheet';
import type { DeviceSummary, DeviceSummaryProps } from './device-summary';
import { useDeleteDeviceMutation } from './devices.api';
import { getErasureWarning } from './erasure-warning';

interface SheetProps extends DeviceSummaryProps {
  onClose: () => void;
}

export function WatchActionsSheet({
  device,
  pendingReplacement,
  onClose,
}: SheetProps & { pendingReplacement: DeviceSummary | undefined }): ReactNode {
  const [isConfirmingUnbind, setIsConfirmingUnbind] = useState(false);
  if (isConfirmingUnbind) return <UnbindSheet device={device} onClose={onClose} />;

  function openScreen(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <ModalSheet title={`${device.childName}'s watch`} onClose={onClose}>
      <View>
        <ListRow
          leading={<IconTile icon={Pencil} tone="primary" />}
          title="Edit child"
          subtitle="Name, photo and SIM number"
          onPress={() => openScreen(`/devices/${device.id}/edit`)}
        />
        <Divider />
        <ListRow
          leading={<IconTile icon={Repeat} tone="primary" />}
          title={pendingReplacement ? 'Finish replacing' : 'Replace watch'}
          subtitle="New or reset watch, same records"
          onPress={() =>
            openScreen(pendingReplacement ? `/bind/${pendingReplacement.id}` : `/bind?deviceId=${device.id}`)
          }
        />
        <Divider />
        <ListRow
          leading={<IconTile icon={Unlink} tone="danger" />}
          title="Unbind watch"
          titleColor="danger"
          subtitle="Erases all records"
          trailing={null}
          onPress={() => setIsConfirmingUnbind(true)}
        />
      </View>
    </ModalSheet>
  );
}

function describeUnbinding(device: DeviceSummary): string {
  const consequence = `This erases ${device.childName}'s records for good: locations, safe zones, chat, photos, health and points. To keep them, choose Replace watch instead.`;
  const warning = getErasureWarning(device);
  return warning ? `${consequence}\n\n${warning.title}. ${warning.subtitle}` : consequence;
}

function UnbindSheet({ device, onClose }: SheetProps): ReactNode {
  const { id, childName } = device;
  const [deleteDevice] = useDeleteDeviceMutation();
  const showToast = useShowToast();

  async function unbindWatch(): Promise<void> {
    await deleteDevice(id).unwrap();
    showToast({ icon: Unlink, tone: 'success', title: `${childName}'s watch was unbound` });
  }

  return (
    <ConfirmRequestSheet
      title={`Unbind ${childName}'s watch?`}
      message={describeUnbinding(device)}
      confirmLabel="Unbind and erase"
      sendRequest={unbindWatch}
      onClose={onClose}
    />
  );
}
