import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { IconTile } from '../../design/icon-tile';
import { ListRow } from '../../design/list-row';
import { ExportSheet } from './export-sheet';

/** For users with the `export_data` permission. */
export function ExportRow(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={Download} tone="primary" />}
        title="Export family data"
        subtitle="A copy of everything, to keep"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ExportSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
