import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { IconTile } from '../../design/icon-tile';
import { ListRow } from '../../design/list-row';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { useHasPermission } from '../family/use-has-permission';
import { formatReportInterval, ReportIntervalSheet } from './report-interval-sheet';

export function ReportIntervalRow({ device }: DeviceSummaryProps): ReactNode {
  const canEdit = useHasPermission('manage_devices');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={LocateFixed} tone="warning" />}
        title="Location updates"
        subtitle={formatReportInterval(device.reportIntervalMin)}
        onPress={canEdit ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && <ReportIntervalSheet device={device} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
