import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LargeHeader } from '../../design/headers';
import { Screen, ScrollScreen } from '../../design/screen';
import { SegmentedControl } from '../../design/segmented-control';
import { spacing } from '../../design/tokens';
import type { DeviceSummary } from '../devices/device-summary';
import { NoWatchState } from '../devices/no-watch-state';
import { useBoundDevices } from '../devices/use-bound-devices';
import { AlertList } from './alert-list';
import { AlertsFallback } from './alerts-fallback';
import { MarkAllReadButton } from './mark-all-read-button';

const ALL_CHILDREN_OPTION = { value: 'all', label: 'All' };

export function AlertsScreen(): ReactNode {
  const { devices, query } = useBoundDevices();
  if (devices && devices.length > 0) return <FilterableAlerts devices={devices} />;
  return (
    <ScrollScreen header={<LargeHeader title="Alerts" />}>
      {devices ? (
        <NoWatchState message="Bind your child's watch to hear when they arrive and leave." />
      ) : (
        <AlertsFallback query={query} />
      )}
    </ScrollScreen>
  );
}

function FilterableAlerts({ devices }: { devices: DeviceSummary[] }): ReactNode {
  const [selectedValue, setSelectedValue] = useState(ALL_CHILDREN_OPTION.value);
  const selectedDevice = devices.find(({ id }) => id === selectedValue);
  const includedDevices = useMemo(() => (selectedDevice ? [selectedDevice] : devices), [selectedDevice, devices]);
  const filter = selectedDevice ? { deviceId: selectedDevice.id } : {};

  return (
    <Screen header={<LargeHeader title="Alerts" action={<MarkAllReadButton filter={filter} />} />}>
      {devices.length > 1 && (
        <View style={styles.filter}>
          <SegmentedControl
            options={[ALL_CHILDREN_OPTION, ...devices.map(({ id, childName }) => ({ value: id, label: childName }))]}
            selectedValue={selectedDevice?.id ?? ALL_CHILDREN_OPTION.value}
            onChange={setSelectedValue}
          />
        </View>
      )}
      {/* `key` resets the scroll position when the filter changes. */}
      <AlertList key={selectedDevice?.id} filter={filter} devices={includedDevices} />
    </Screen>
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: spacing.large, paddingBottom: spacing.tiny } });
