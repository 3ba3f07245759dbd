import { MAX_PLACE_QUERY_LENGTH, type Place } from '@family-safety/contract/places';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../design/banner';
import { IconButton } from '../../design/icon-button';
import { IconTile } from '../../design/icon-tile';
import { ListRow } from '../../design/list-row';
import { ListSkeleton } from '../../design/skeleton';
import { Text } from '../../design/text';
import { TextField } from '../../design/text-field';
import { spacing } from '../../design/tokens';
import { useBackButton } from '../../design/use-back-button';
import { describeError } from '../../errors/describe-error';
import { useSearchPlacesQuery } from './addresses.api';
import { PLACE_KINDS } from './place-kinds';
import { useDebouncedValue } from './use-debounced-value';

export const SEARCH_DEBOUNCE_MS = 250;

/** Renders nothing unless the server has imported map data. */
export function PlaceSearchButton({ deviceId, onPress }: { deviceId: string; onPress: () => void }): ReactNode {
  const { data } = useSearchPlacesQuery({ deviceId, query: '' });
  return data?.isAvailable && <IconButton label="Search for a place" icon={Search} onPress={onPress} />;
}

interface PlaceSearchProps {
  /** The results nearest to this watch come first. */
  deviceId: string;
  onSelect: (place: Place) => void;
  /** Called for Android's back button. */
  onCancel: () => void;
}

export function PlaceSearch({ deviceId, onSelect, onCancel }: PlaceSearchProps): ReactNode {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  useBackButton(onCancel);

  return (
    <View style={styles.search}>
      <TextField
        label="Place or street"
        isLabelHidden
        placeholder="School, park or street"
        icon={Search}
        value={text}
        onChangeText={setText}
        maxLength={MAX_PLACE_QUERY_LENGTH}
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
      />
      {query !== '' && <PlaceResults deviceId={deviceId} query={query} onSelect={onSelect} />}
      <Text variant="caption" color="textMuted" isCentered>
        Places © OpenStreetMap contributors
      </Text>
    </View>
  );
}

function PlaceResults({
  deviceId,
  query,
  onSelect,
}: Omit<PlaceSearchProps, 'onCancel'> & { query: string }): ReactNode {
  // Unlike `currentData`, `data` keeps the previous results on screen while the user types on.
  const { data, error, refetch } = useSearchPlacesQuery({ deviceId, query });
  if (error) {
    const action = { label: 'Retry', onPress: () => void refetch() };
    return <Banner tone="warning" icon={CloudAlert} message={describeError(error)} action={action} />;
  }
  if (!data) return <ListSkeleton label="Searching" />;
  if (data.items.length === 0) {
    return (
      <View accessible aria-live="polite">
        <ListRow
          leading={<IconTile icon={SearchX} tone="neutral" />}
          title="No place found"
          subtitle="Check the spelling, or try a street nearby."
        />
      </View>
    );
  }
  return (
    <View>
      {data.items.map((place) => {
        const { label, icon } = PLACE_KINDS[place.kind];
        const subtitle = place.townName === null ? label : `${label} · ${place.townName}`;
        return (
          <ListRow
            key={place.name + subtitle}
            title={place.name}
            subtitle={subtitle}
            leading={<IconTile icon={icon} tone={place.kind === 'street' ? 'neutral' : 'success'} />}
            trailing={null}
            onPress={() => onSelect(place)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ search: { gap: spacing.medium } });
