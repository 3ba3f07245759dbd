import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from '../../design/divider';
import { StackHeader } from '../../design/headers';
import { IconTile } from '../../design/icon-tile';
import { ListRow } from '../../design/list-row';
import { Screen } from '../../design/screen';
import { TextField } from '../../design/text-field';
import { useTheme } from '../../design/theme';
import { spacing } from '../../design/tokens';
import { searchTimeZones } from './time-zones';

interface TimeZoneSelectionProps {
  selectedTimeZone: string;
  onSelect: (timeZone: string) => void;
}

/** A full-screen searchable list, open while it is mounted. */
export function TimeZonePicker({
  onCancel,
  ...selectionProps
}: TimeZoneSelectionProps & { onCancel: () => void }): ReactNode {
  const [searchText, setSearchText] = useState('');
  return (
    <Modal animationType="slide" statusBarTranslucent navigationBarTranslucent onRequestClose={onCancel}>
      <Screen header={<StackHeader title="Time zone" onBack={onCancel} />}>
        <View style={styles.search}>
          <TextField
            label="Search time zones"
            isLabelHidden
            icon={Search}
            placeholder="City or country"
            autoCorrect={false}
            returnKeyType="search"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
        {/* The key resets the scroll position for each search. */}
        <TimeZoneList key={searchText} searchText={searchText} {...selectionProps} />
      </Screen>
    </Modal>
  );
}

function TimeZoneList({
  searchText,
  selectedTimeZone,
  onSelect,
}: TimeZoneSelectionProps & { searchText: string }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const options = searchTimeZones(searchText);
  if (options.length === 0) {
    return (
      <View accessible aria-live="polite" style={styles.noResults}>
        <ListRow
          leading={<IconTile icon={SearchX} tone="neutral" />}
          title="No time zone found"
          subtitle="Try the country, or the nearest big city."
        />
      </View>
    );
  }
  return (
    <FlashList
      data={options}
      keyExtractor={({ timeZone }) => timeZone}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={Divider}
      contentContainerStyle={{ paddingHorizontal: spacing.xlarge, paddingBottom: insets.bottom }}
      renderItem={({ item: { timeZone, title, subtitle } }) => (
        <ListRow
          title={title}
          subtitle={subtitle}
          label={timeZone === selectedTimeZone ? `${title}, ${subtitle}, selected` : undefined}
          trailing={timeZone === selectedTimeZone ? <Check size={22} color={colors.primary} /> : null}
          onPress={() => onSelect(timeZone)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.large, paddingVertical: spacing.tiny },
  noResults: { paddingHorizontal: spacing.xlarge },
});
