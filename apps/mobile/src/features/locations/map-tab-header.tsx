import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../design/segmented-control';
import { radius, shadows, spacing } from '../../design/tokens';
import { ChildSelector, type ChildSelection } from './child-selector';

const MODE_OPTIONS = [
  { value: 'live', label: 'Live' },
  { value: 'history', label: 'History' },
] as const;

export type MapMode = (typeof MODE_OPTIONS)[number]['value'];

interface MapTabHeaderProps extends ChildSelection {
  mode: MapMode;
  onModeChange: (mode: MapMode) => void;
}

/** The Live/History switch and, in a family with several watches, the choice of child. */
export function MapTabHeader({ mode, onModeChange, ...childSelection }: MapTabHeaderProps): ReactNode {
  const hasSeveralChildren = childSelection.devices.length > 1;
  return (
    <View style={[styles.header, { justifyContent: hasSeveralChildren ? 'space-between' : 'center' }]}>
      <View style={[styles.modeSwitch, !hasSeveralChildren && styles.wideModeSwitch]}>
        <SegmentedControl options={MODE_OPTIONS} selectedValue={mode} onChange={onModeChange} />
      </View>
      {hasSeveralChildren && <ChildSelector {...childSelection} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', pointerEvents: 'box-none' },
  modeSwitch: {
    margin: spacing.large,
    marginTop: spacing.small,
    marginRight: spacing.tiny,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
  wideModeSwitch: { minWidth: 220, marginRight: spacing.large },
});
