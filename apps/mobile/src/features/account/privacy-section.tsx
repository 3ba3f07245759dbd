import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactNode } from 'react';
import { IconTile } from '../../design/icon-tile';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { SectionHeader } from '../../design/section-header';
import { ExportRow } from '../export/export-row';
import { useHasPermission } from '../family/use-has-permission';

export function PrivacySection(): ReactNode {
  const canExport = useHasPermission('export_data');
  return (
    <>
      <SectionHeader title="Privacy and security" />
      <ListCard>
        <ListRow
          leading={<IconTile icon={TabletSmartphone} tone="sleep" />}
          title="Signed-in phones"
          subtitle="See them, or sign one out"
          onPress={() => router.navigate('/settings/sessions')}
        />
        <ListRow
          leading={<IconTile icon={LockKeyhole} tone="success" />}
          title="Privacy"
          subtitle="What we keep, and for how long"
          onPress={() => router.navigate('/settings/privacy')}
        />
        {canExport && <ExportRow />}
      </ListCard>
    </>
  );
}
