import { formatPhoneNumber } from '@family-safety/contract/phone-number';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '../../design/button';
import { playSuccessHaptic } from '../../design/haptics';
import { StackHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { ErrorBanner } from '../../errors/error-banner';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { useLocaleSettings } from '../../formatting/use-locale-settings';
import { DiscardGuard } from '../../forms/discard-guard';
import { FormTextField } from '../../forms/form-text-field';
import { useCloseScreen } from '../../forms/use-close-screen';
import { useValidatedForm } from '../../forms/use-validated-form';
import { PermissionGuard } from '../family/permission-guard';
import { ChildFields } from './child-fields';
import { DeviceRoute, type DeviceProps } from './device-route';
import { useUpdateDeviceMutation } from './devices.api';
import { createEditChildSchema } from './edit-child-schema';
import { TimeZoneField } from './time-zone-field';
import { usePhotoDraft } from './use-photo-draft';

export function EditChildScreen(): ReactNode {
  return (
    <PermissionGuard permission="manage_devices">
      <DeviceRoute screen={EditChildForm} />
    </PermissionGuard>
  );
}

function EditChildForm({ device }: DeviceProps): ReactNode {
  const { childName, birthDate, timeZone, simNumber } = device;
  const { regionCode } = useLocaleSettings();
  const closeScreen = useCloseScreen();
  const [updateDevice] = useUpdateDeviceMutation();
  const photoDraft = usePhotoDraft(device);
  const form = useValidatedForm({
    schema: createEditChildSchema(regionCode),
    defaultValues: {
      childName,
      birthDate,
      timeZone,
      simNumber: simNumber === null ? '' : formatPhoneNumber(simNumber),
    },
    async onSubmit(update) {
      await updateDevice({ deviceId: device.id, update }).unwrap();
      await photoDraft.savePhoto();
      playSuccessHaptic();
      closeScreen();
    },
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

  return (
    <ScrollScreen
      header={<StackHeader title="Edit child" />}
      footer={
        <>
          <ErrorBanner error={form.submitError} />
          <Button label="Save" isBusy={isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <StaleDataBanner />
      <FormProvider {...form}>
        <ChildFields photo={photoDraft.photo} onPhotoChange={photoDraft.setPhoto} />
        <TimeZoneField />
      </FormProvider>
      <FormTextField
        control={form.control}
        name="simNumber"
        label="SIM number (optional)"
        icon={Phone}
        hint="Lets you phone the watch when it has no internet."
        keyboardType="phone-pad"
        autoComplete="off"
      />
      <DiscardGuard formState={{ isDirty: isDirty || photoDraft.isChanged, isSubmitting, isSubmitSuccessful }} />
    </ScrollScreen>
  );
}
