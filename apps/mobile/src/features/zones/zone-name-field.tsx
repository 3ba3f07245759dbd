import { ZoneIconSchema, type ZoneIcon } from '@family-safety/contract/zones';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../design/icon-tile';
import { ModalSheet } from '../../design/modal-sheet';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { useTextSpace } from '../../design/use-text-space';
import { FormTextField } from '../../forms/form-text-field';
import { useZoneIcon } from './use-zone-icon';
import type { ZoneControlProps } from './zone-form';
import { ZONE_ICONS } from './zone-icons';

const ICON_LABELS: Record<ZoneIcon, string> = {
  home: 'Home',
  school: 'School',
  park: 'Park',
  family: 'Family',
  sport: 'Sport',
  place: 'Other',
};

/** The zone's name, with the button that changes its icon. */
export function ZoneNameField({ control }: ZoneControlProps): ReactNode {
  const { colors } = useTheme();
  const icon = useZoneIcon(control);
  const { field: chosenIconField } = useController({ control, name: 'chosenIcon' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function chooseIcon(newIcon: ZoneIcon): void {
    chosenIconField.onChange(newIcon);
    setIsSheetOpen(false);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Zone name"
        isLabelHidden
        placeholder="Zone name"
        autoCapitalize="words"
        returnKeyType="done"
        trailing={
          <Touchable label={`Icon, ${ICON_LABELS[icon]}`} onPress={() => setIsSheetOpen(true)} style={styles.button}>
            <IconTile icon={ZONE_ICONS[icon]} tone="success" />
            <ChevronDown size={16} color={colors.textMuted} />
          </Touchable>
        }
      />
      {isSheetOpen && (
        <ModalSheet title="Choose an icon" onClose={() => setIsSheetOpen(false)}>
          <IconOptions selectedIcon={icon} onSelect={chooseIcon} />
        </ModalSheet>
      )}
    </>
  );
}

interface IconOptionsProps {
  selectedIcon: ZoneIcon;
  onSelect: (icon: ZoneIcon) => void;
}

function IconOptions({ selectedIcon, onSelect }: IconOptionsProps): ReactNode {
  const { colors } = useTheme();
  const flexBasis = useTextSpace().isNarrow ? '45%' : '30%';
  return (
    <View role="radiogroup" style={styles.options}>
      {ZoneIconSchema.options.map((icon) => (
        <Touchable
          key={icon}
          role="radio"
          label={ICON_LABELS[icon]}
          aria-checked={icon === selectedIcon}
          onPress={() => onSelect(icon)}
          style={[styles.option, { flexBasis, borderColor: icon === selectedIcon ? colors.primary : colors.surface }]}
        >
          <IconTile icon={ZONE_ICONS[icon]} tone="success" />
          <Text variant="labelStrong">{ICON_LABELS[icon]}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    marginRight: -spacing.tiny,
  },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.medium,
    borderWidth: 2,
    borderRadius: radius.control,
  },
});
