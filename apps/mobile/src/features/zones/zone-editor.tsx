import type { Coordinates } from '@family-safety/contract/geometry';
import type { ZoneInput } from '@family-safety/contract/zones';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../design/button';
import { playSuccessHaptic } from '../../design/haptics';
import { ErrorBanner } from '../../errors/error-banner';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { DiscardGuard } from '../../forms/discard-guard';
import { useCloseScreen } from '../../forms/use-close-screen';
import { useValidatedForm } from '../../forms/use-validated-form';
import type { MapPadding } from '../../platform/map-view';
import { usePlatformServices } from '../../platform/platform-services';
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
  const { control, formState, setValue, submit, submitError } = useValidatedForm({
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

  function renderMap(padding: MapPadding): ReactNode {
    return <ZoneEditorMap device={device} control={control} padding={padding} onCenterChange={setCenter} />;
  }

  return (
    <ZoneEditorLayout
      title={title}
      headerAction={headerAction}
      renderMap={map && renderMap}
      scrollViewRef={scrollViewRef}
      footer={
        <>
          <ErrorBanner error={submitError} />
          <Button label="Save zone" isBusy={formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <StaleDataBanner />
      <ZoneNameField control={control} />
      <ZoneCenterField device={device} control={control} onCenterChange={setCenter} />
      <ZoneRadiusField control={control} />
      <ZoneAlertFields device={device} control={control} />
      {isDiscardGuarded && <DiscardGuard formState={formState} />}
    </ZoneEditorLayout>
  );
}
