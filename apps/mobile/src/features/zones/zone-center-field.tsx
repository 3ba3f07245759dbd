import type { Coordinates } from '@family-safety/contract/geometry';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../design/button';
import { spacing } from '../../design/tokens';
import { FormTextField } from '../../forms/form-text-field';
import { usePlatformServices } from '../../platform/platform-services';
import type { DeviceProps } from '../devices/device-route';
import type { ZoneControlProps } from './zone-form';
import { ZoneMapHint } from './zone-map-hint';

interface ZoneCenterFieldProps extends DeviceProps, ZoneControlProps {
  onCenterChange: (center: Coordinates) => void;
}

/** Sets the zone's center without a gesture. Beside a map, it stays collapsed until it is requested or has an error. */
export function ZoneCenterField({
  device: { childName, lastLocation },
  control,
  onCenterChange,
}: ZoneCenterFieldProps): ReactNode {
  const { map } = usePlatformServices();
  const { errors } = useFormState({ control, name: 'centerText' });
  const [isExpanded, setIsExpanded] = useState(map === null);
  if (errors.centerText && !isExpanded) setIsExpanded(true);

  if (!isExpanded) return <ZoneMapHint control={control} onTypeCoordinates={() => setIsExpanded(true)} />;
  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name="centerText"
        label="Coordinates"
        placeholder="Latitude, longitude"
        hint="You can paste them from any map app."
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        returnKeyType="done"
        selectTextOnFocus
      />
      {lastLocation && (
        <Button
          variant="secondary"
          icon={LocateFixed}
          label={`Use ${childName}'s location`}
          onPress={() => onCenterChange(lastLocation)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.medium, paddingVertical: spacing.small } });
