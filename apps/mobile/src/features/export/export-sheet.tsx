import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Share from 'lucide-react-native/icons/share';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Banner } from '../../design/banner';
import { Button } from '../../design/button';
import { IconTile } from '../../design/icon-tile';
import { ListRow } from '../../design/list-row';
import { ModalSheet } from '../../design/modal-sheet';
import { Text } from '../../design/text';
import { useNumberFormatter } from '../../formatting/use-number-formatter';
import { selectIsOffline } from '../../store/connectivity.slice';
import { useAppSelector } from '../../store/hooks';
import { useFamilyExport, type ExportPhase } from './use-family-export';

const BYTES_PER_MEGABYTE = 1_000_000;

function ArchiveStatusRow({ phase, byteCount }: { phase: ExportPhase; byteCount: number }): ReactNode {
  const formatNumber = useNumberFormatter();
  const size = `${formatNumber(Math.ceil((10 * byteCount) / BYTES_PER_MEGABYTE) / 10)} MB`;
  const contentByPhase = {
    idle: {
      icon: FolderArchive,
      tone: 'primary',
      title: 'Everything in one zip file',
      subtitle: 'Locations, alerts, chat, photos, health, points and settings',
    },
    downloading: {
      icon: Download,
      tone: 'primary',
      title: 'Downloading…',
      subtitle: `${size} so far. Keep the app open until it finishes.`,
    },
    ready: {
      icon: CircleCheck,
      tone: 'success',
      title: 'Your export is ready',
      subtitle: `${size}. The app deletes its own copy when you tap Done.`,
    },
  } as const;
  const { icon, tone, ...texts } = contentByPhase[phase];
  return <ListRow leading={<IconTile icon={icon} tone={tone} />} {...texts} />;
}

export function ExportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { state, receivedByteCount, startExport, shareArchive } = useFamilyExport();
  const needsConnection = useAppSelector(selectIsOffline) && state.phase === 'idle';

  const footer = (
    <>
      {state.phase === 'ready' ? (
        <Button label="Save or share" icon={Share} onPress={() => void shareArchive(state.uri)} />
      ) : (
        <Button
          label="Download"
          icon={Download}
          isBusy={state.phase === 'downloading'}
          isDisabled={needsConnection}
          onPress={() => void startExport()}
        />
      )}
      <Button variant="secondary" label={state.phase === 'ready' ? 'Done' : 'Cancel'} onPress={onClose} />
    </>
  );

  return (
    <ModalSheet title="Export family data" onClose={onClose} footer={footer}>
      {needsConnection && <Banner tone="warning" icon={WifiOff} message="You're offline. Connect to export." />}
      {!needsConnection && state.errorMessage !== undefined && (
        <Banner tone="danger" icon={CircleAlert} message={state.errorMessage} />
      )}
      {state.phase !== 'downloading' && (
        <Text color="textMuted">The file has no password, and shows where your children have been. Keep it safe.</Text>
      )}
      <ArchiveStatusRow phase={state.phase} byteCount={receivedByteCount} />
    </ModalSheet>
  );
}
