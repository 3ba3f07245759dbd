import { StepGoalSchema } from '@family-safety/contract/devices';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { Button } from '../../design/button';
import { ChipRow } from '../../design/chip';
import { FormIntro } from '../../design/form-intro';
import { StackHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { ValueButton } from '../../design/value-button';
import { ErrorBanner } from '../../errors/error-banner';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { useNumberFormatter } from '../../formatting/use-number-formatter';
import { useToday } from '../../formatting/use-today';
import { DiscardGuard } from '../../forms/discard-guard';
import { FormTextField } from '../../forms/form-text-field';
import { createTypedIntegerSchema } from '../../forms/typed-integer-schema';
import { useCloseScreen } from '../../forms/use-close-screen';
import { useValidatedForm } from '../../forms/use-validated-form';
import { DeviceSummaryRoute } from '../devices/device-route';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { useUpdateDeviceMutation } from '../devices/devices.api';
import { PermissionGuard } from '../family/permission-guard';
import { calculateDailyAverage } from './health-week';
import { useListRecentHealthDaysQuery } from './health.api';

const SUGGESTED_STEP_GOALS = [4000, 6000, 8000, 10_000];

const StepGoalFormSchema = v.object({ stepGoal: createTypedIntegerSchema(StepGoalSchema) });

export function StepGoalScreen(): ReactNode {
  return (
    <PermissionGuard permission="manage_devices">
      <DeviceSummaryRoute screen={StepGoalForm} />
    </PermissionGuard>
  );
}

function StepGoalForm({ device }: DeviceSummaryProps): ReactNode {
  const [updateDevice] = useUpdateDeviceMutation();
  const closeScreen = useCloseScreen();
  const formatNumber = useNumberFormatter();
  const { currentData: recentDays = [] } = useListRecentHealthDaysQuery(device.id);
  const averageSteps = calculateDailyAverage(recentDays, 'steps', useToday(device.timeZone));
  const { control, formState, setValue, submit, submitError } = useValidatedForm({
    schema: StepGoalFormSchema,
    defaultValues: { stepGoal: String(device.stepGoal) },
    async onSubmit(update) {
      await updateDevice({ deviceId: device.id, update }).unwrap();
      closeScreen();
    },
  });

  return (
    <ScrollScreen
      header={<StackHeader title="Step goal" />}
      footer={<Button label="Save goal" isBusy={formState.isSubmitting} onPress={submit} />}
    >
      <StaleDataBanner />
      <ErrorBanner error={submitError} />
      <FormIntro icon={Footprints} title="A daily goal">
        {getCapabilities(device).hasStepGoalScreen
          ? `${device.childName} sees it on the watch.`
          : `This watch can't show it, so choose it together with ${device.childName}.`}
      </FormIntro>
      <FormTextField
        control={control}
        name="stepGoal"
        label="Steps a day"
        hint={
          averageSteps === null ? undefined : `${device.childName}'s recent average is ${formatNumber(averageSteps)}.`
        }
        inputMode="numeric"
        selectTextOnFocus
      />
      <ChipRow>
        {SUGGESTED_STEP_GOALS.map((stepGoal) => (
          <ValueButton
            key={stepGoal}
            label="Suggested goal"
            text={formatNumber(stepGoal)}
            onPress={() => setValue('stepGoal', String(stepGoal), { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <DiscardGuard formState={formState} />
    </ScrollScreen>
  );
}
