import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../design/list-row';
import { Toggle } from '../../design/toggle';
import { spacing } from '../../design/tokens';

interface ToggleRowProps {
  label: string;
  /** The visible text. The default is `label`. */
  title?: string;
  subtitle?: string;
  /** A `ValueButton` that completes `title`. */
  valueButton?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleRow({ label, title = label, subtitle, valueButton, isOn, onChange }: ToggleRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      annotation={valueButton && <View style={styles.valueButton}>{valueButton}</View>}
      control={<Toggle label={label} isOn={isOn} onChange={onChange} />}
    />
  );
}

const styles = StyleSheet.create({
  // The button's touch target overlaps the row's padding, so the row has the same height with and without it.
  valueButton: { marginVertical: -spacing.small },
});
