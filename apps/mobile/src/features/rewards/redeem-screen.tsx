import { PointsCostSchema, RewardNoteSchema, type RewardGoal } from '@family-safety/contract/rewards';
import Gift from 'lucide-react-native/icons/gift';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '../../design/button';
import { FormIntro } from '../../design/form-intro';
import { playSuccessHaptic } from '../../design/haptics';
import { StackHeader } from '../../design/headers';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { ScrollScreen } from '../../design/screen';
import { useShowToast } from '../../design/toast';
import { Toggle } from '../../design/toggle';
import { ErrorBanner } from '../../errors/error-banner';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { DiscardGuard } from '../../forms/discard-guard';
import { FormTextField } from '../../forms/form-text-field';
import { createTypedIntegerSchema } from '../../forms/typed-integer-schema';
import { useCloseScreen } from '../../forms/use-close-screen';
import { useValidatedForm } from '../../forms/use-validated-form';
import { DeviceSummaryRoute } from '../devices/device-route';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { PermissionGuard } from '../family/permission-guard';
import { formatPoints } from './format-points';
import { RewardSummaryLoader } from './reward-summary-loader';
import { useRedeemPointsMutation } from './rewards.api';
import { useIdempotentRequest } from './use-idempotent-request';

const RedeemFormSchema = v.object({
  points: createTypedIntegerSchema(PointsCostSchema),
  note: RewardNoteSchema,
  completesGoal: v.boolean(),
});

const header = <StackHeader title="Redeem points" />;

export function RedeemScreen(): ReactNode {
  return (
    <PermissionGuard permission="manage_rewards">
      <DeviceSummaryRoute screen={RedemptionEditor} />
    </PermissionGuard>
  );
}

function RedemptionEditor({ device }: DeviceSummaryProps): ReactNode {
  return (
    <RewardSummaryLoader deviceId={device.id} header={header}>
      {({ goal }) => <RedeemForm device={device} goal={goal} />}
    </RewardSummaryLoader>
  );
}

function RedeemForm({ device, goal }: DeviceSummaryProps & { goal: RewardGoal | null }): ReactNode {
  // Fixed at mount like `defaultValues`, so that `completesGoal` is never on while its toggle is hidden.
  const [reachedGoal] = useState(goal && device.pointsBalance >= goal.points ? goal : null);
  const [redeemPoints] = useRedeemPointsMutation();
  const sendWithId = useIdempotentRequest();
  const showToast = useShowToast();
  const closeScreen = useCloseScreen();
  const { control, formState, submit, submitError } = useValidatedForm({
    schema: RedeemFormSchema,
    defaultValues: reachedGoal
      ? { points: String(reachedGoal.points), note: reachedGoal.name, completesGoal: true }
      : { points: '', note: '', completesGoal: false },
    errorFields: { points_insufficient: 'points' },
    async onSubmit(redemption) {
      await sendWithId(redemption, (input) => redeemPoints({ deviceId: device.id, input }).unwrap());
      playSuccessHaptic();
      showToast({ icon: Gift, tone: 'sleep', title: `${formatPoints(redemption.points)} redeemed` });
      closeScreen();
    },
  });
  const { field: completionField } = useController({ control, name: 'completesGoal' });

  return (
    <ScrollScreen
      header={header}
      footer={<Button label="Redeem points" icon={Gift} isBusy={formState.isSubmitting} onPress={submit} />}
    >
      <StaleDataBanner />
      <ErrorBanner error={submitError} />
      <FormIntro icon={Gift} title="Time for a treat">
        {device.childName} has {formatPoints(device.pointsBalance)} to spend.
      </FormIntro>
      <FormTextField control={control} name="points" label="Points to spend" inputMode="numeric" selectTextOnFocus />
      <FormTextField
        control={control}
        name="note"
        label="What for? (optional)"
        placeholder="Ice cream"
        returnKeyType="done"
      />
      {reachedGoal && (
        <ListCard>
          <ListRow
            title="Finish the goal"
            subtitle={`Removes “${reachedGoal.name}”, ready for the next one`}
            control={
              <Toggle label="Finish the goal" isOn={completionField.value} onChange={completionField.onChange} />
            }
          />
        </ListCard>
      )}
      <DiscardGuard formState={formState} />
    </ScrollScreen>
  );
}
