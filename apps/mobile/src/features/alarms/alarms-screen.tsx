import { MAX_QUIET_BLOCKS_PER_DEVICE } from '@family-safety/contract/quiet-hours';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../design/button';
import { Divider } from '../../design/divider';
import { EmptyState } from '../../design/empty-state';
import { StackHeader } from '../../design/headers';
import { IconButton } from '../../design/icon-button';
import { IconTile } from '../../design/icon-tile';
import { IconIllustration } from '../../design/illustrations/icon-illustration';
import { ListRow } from '../../design/list-row';
import { ModalSheet } from '../../design/modal-sheet';
import { TimeZoneNote } from '../../formatting/time-zone-note';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { useHasPermission } from '../family/use-has-permission';
import { QuietHoursSection } from '../quiet-hours/quiet-hours-section';
import { describeListLimit } from '../watch-settings/describe-list-limit';
import { SettingsListLayout } from '../watch-settings/settings-list-layout';
import { SettingsLoader, type SettingsProps } from '../watch-settings/settings-loader';
import { AlarmsSection } from './alarms-section';

const TITLE = 'Alarms & quiet hours';

export function AlarmsScreen({ device }: DeviceSummaryProps): ReactNode {
  return (
    <SettingsLoader device={device} title={TITLE}>
      {(settings) => <Schedule device={device} settings={settings} />}
    </SettingsLoader>
  );
}

function Schedule({ device, settings }: SettingsProps): ReactNode {
  const canEdit = useHasPermission('manage_watch_settings');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isEmpty = settings.alarms.length === 0 && settings.quietBlocks.length === 0;
  const addButton = <IconButton label="Add" icon={Plus} onPress={() => setIsSheetOpen(true)} />;
  return (
    <SettingsListLayout
      device={device}
      header={<StackHeader title={TITLE} action={canEdit && !isEmpty && addButton} />}
      isEmpty={isEmpty}
    >
      {isEmpty ? (
        <EmptySchedule device={device} canEdit={canEdit} />
      ) : (
        <>
          <TimeZoneNote device={device} />
          <AlarmsSection device={device} settings={settings} />
          <QuietHoursSection device={device} settings={settings} />
        </>
      )}
      {isSheetOpen && <AddItemSheet device={device} settings={settings} onClose={() => setIsSheetOpen(false)} />}
    </SettingsListLayout>
  );
}

function EmptySchedule({ device, canEdit }: DeviceSummaryProps & { canEdit: boolean }): ReactNode {
  return (
    <EmptyState
      illustration={<IconIllustration icon={AlarmClock} tone="sleep" />}
      title="Nothing set yet"
      message={`Alarms ring on ${device.childName}'s watch, and quiet hours keep it from disturbing lessons or bedtime.`}
    >
      {canEdit && (
        <>
          <Button
            label="Add an alarm"
            icon={AlarmClock}
            onPress={() => router.push(`/devices/${device.id}/alarms/new`)}
          />
          <Button
            variant="secondary"
            label="Add a quiet time"
            icon={Moon}
            onPress={() => router.push(`/devices/${device.id}/quiet-hours/new`)}
          />
        </>
      )}
    </EmptyState>
  );
}

function AddItemSheet({ device, settings, onClose }: SettingsProps & { onClose: () => void }): ReactNode {
  const { maxAlarms } = getCapabilities(device);
  const canAddAlarm = settings.alarms.length < maxAlarms;
  const canAddBlock = settings.quietBlocks.length < MAX_QUIET_BLOCKS_PER_DEVICE;

  function openEditor(pathSegment: 'alarms' | 'quiet-hours'): void {
    onClose();
    router.push(`/devices/${device.id}/${pathSegment}/new`);
  }

  return (
    <ModalSheet title="Add to the watch" onClose={onClose}>
      <View>
        <ListRow
          leading={<IconTile icon={AlarmClock} tone={canAddAlarm ? 'primary' : 'neutral'} />}
          title="Alarm"
          subtitle={
            canAddAlarm
              ? 'To wake up, or as a reminder'
              : describeListLimit('alarms', settings.alarms.length, maxAlarms)
          }
          onPress={canAddAlarm ? () => openEditor('alarms') : undefined}
        />
        <Divider />
        <ListRow
          leading={<IconTile icon={Moon} tone={canAddBlock ? 'sleep' : 'neutral'} />}
          title="Quiet time"
          subtitle={
            canAddBlock
              ? 'For lessons or bedtime'
              : describeListLimit('quiet times', settings.quietBlocks.length, MAX_QUIET_BLOCKS_PER_DEVICE)
          }
          onPress={canAddBlock ? () => openEditor('quiet-hours') : undefined}
        />
      </View>
    </ModalSheet>
  );
}
