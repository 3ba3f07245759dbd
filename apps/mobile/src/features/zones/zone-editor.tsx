import type { Coordinates } from '@family-safety/contract/geometry';
import type { Place } from '@family-safety/contract/places';
import type { ZoneInput } from '@family-safety/contract/zones';
import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../design/button';
import { playSuccessHaptic } from '../../design/haptics';
import { spacing } from '../../design/tokens';
import { ErrorBanner } from '../../errors/error-banner';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { DiscardGuard } from '../../forms/discard-guard';
import { useCloseScreen } from '../../forms/use-close-screen';
import { useValidatedForm } from '../../forms/use-validated-form';
import type { MapPadding } from '../../platform/map-view';
import { usePlatformServices } from '../../platform/platform-services';
import { PlaceSearch, PlaceSearchButton } from '../addresses/place-search';
import { formatCoordinates } from '../devices/describe-location';
import type { DeviceProps } from '../devices/device-route';
import { useScrollToError } from './use-scroll-to-error';
import { ZoneAlertFields } from './zone-alert-fields';
import { ZoneCenterField } from './zone-center-field';
import { ZoneEditorLayout } from './zone-editor-layout';
import { ZoneEditorMap } from './zone-editor-map';
import { ZoneFormSchema, type ZoneFormValues } from './zone-form';
import { ZoneNameField } from './zone-name-field';
import { ZoneRadiusField } from './zone-radius-field';

/** From iOS 26, a swipe anywhere on the screen goes back by default, which would compete with the slider. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

interface ZoneEditorProps extends DeviceProps {
  title: string;
  defaultValues: ZoneFormValues;
  headerAction?: ReactNode;
  /** False lets the screen close without asking about unsaved changes. */
  isDiscardGuarded?: boolean;
  onSave: (input: ZoneInput) => Promise<unknown>;
}

export function ZoneEditor({
  device,
  title,
  defaultValues,
  headerAction,
  isDiscardGuarded = true,
  onSave,
}: ZoneEditorProps): ReactNode {
  const { map } = usePlatformServices();
  const closeScreen = useCloseScreen();
  const [isSearching, setIsSearching] = useState(false);
  const { control, formState, getValues, setValue, submit, submitError } = useValidatedForm({
    schema: ZoneFormSchema,
    defaultValues,
    async onSubmit(input) {
      await onSave(input);
      playSuccessHaptic();
      closeScreen();
    },
  });
  const scrollViewRef = useScrollToError(formState);

  function setCenter(center: Coordinates): void {
    setValue('centerText', formatCoordinates(center), { shouldDirty: true, shouldValidate: true });
  }

  function showSearch(isShown: boolean): void {
    setIsSearching(isShown);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  function selectPlace(place: Place): void {
    setCenter(place);
    if (getValues('name').trim() === '') setValue('name', place.name, { shouldDirty: true, shouldValidate: true });
    showSearch(false);
  }

  function renderMap(padding: MapPadding): ReactNode {
    return <ZoneEditorMap device={device} control={control} padding={padding} onCenterChange={setCenter} />;
  }

  return (
    <ZoneEditorLayout
      title={title}
      headerAction={
        <View style={styles.headerActions}>
          {!isSearching && <PlaceSearchButton deviceId={device.id} onPress={() => showSearch(true)} />}
          {headerAction}
        </View>
      }
      renderMap={map && renderMap}
      scrollViewRef={scrollViewRef}
      footer={
        isSearching ? (
          <Button label="Cancel search" variant="secondary" onPress={() => showSearch(false)} />
        ) : (
          <>
            <ErrorBanner error={submitError} />
            <Button label="Save zone" isBusy={formState.isSubmitting} onPress={submit} />
          </>
        )
      }
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      {isSearching && <PlaceSearch deviceId={device.id} onSelect={selectPlace} onCancel={() => showSearch(false)} />}
      <View style={isSearching ? styles.hidden : styles.fields}>
        <StaleDataBanner />
        <ZoneNameField control={control} />
        <ZoneCenterField device={device} control={control} onCenterChange={setCenter} />
        <ZoneRadiusField control={control} />
        <ZoneAlertFields device={device} control={control} />
      </View>
      {isDiscardGuarded && <DiscardGuard formState={formState} />}
    </ZoneEditorLayout>
  );
}

const styles = StyleSheet.create({
  headerActions: { flexDirection: 'row', gap: spacing.small },
  fields: { gap: spacing.tiny },
  hidden: { display: 'none' },
});
