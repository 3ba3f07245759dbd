import { PointsCostSchema, RewardGoalInputSchema, type RewardGoal } from '@family-safety/contract/rewards';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { Button } from '../../design/button';
import { ConfirmSheet } from '../../design/confirm-sheet';
import { FormIntro } from '../../design/form-intro';
import { StackHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { describeError } from '../../errors/describe-error';
import { ErrorBanner } from '../../errors/error-banner';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { DiscardGuard } from '../../forms/discard-guard';
import { FormTextField } from '../../forms/form-text-field';
import { createTypedIntegerSchema } from '../../forms/typed-integer-schema';
import { useCloseScreen } from '../../forms/use-close-screen';
import { useValidatedForm } from '../../forms/use-validated-form';
import { DeviceRoute, type DeviceProps } from '../devices/device-route';
import { PermissionGuard } from '../family/permission-guard';
import { describeGoalVisibility } from './describe-watch-rewards';
import { RewardSummaryLoader } from './reward-summary-loader';
import { useDeleteRewardGoalMutation, useSetRewardGoalMutation } from './rewards.api';

const GoalFormSchema = v.object({
  ...RewardGoalInputSchema.entries,
  points: createTypedIntegerSchema(PointsCostSchema),
});

const header = <StackHeader title="Points goal" />;

export function RewardGoalScreen(): ReactNode {
  return (
    <PermissionGuard permission="manage_rewards">
      <DeviceRoute screen={GoalEditor} />
    </PermissionGuard>
  );
}

function GoalEditor({ device }: DeviceProps): ReactNode {
  return (
    <RewardSummaryLoader deviceId={device.id} header={header}>
      {({ goal }) => <GoalForm device={device} savedGoal={goal} />}
    </RewardSummaryLoader>
  );
}

function GoalForm({ device, savedGoal }: DeviceProps & { savedGoal: RewardGoal | null }): ReactNode {
  const [setRewardGoal] = useSetRewardGoalMutation();
  const [isRemoving, setIsRemoving] = useState(false);
  const closeScreen = useCloseScreen();
  const { control, formState, setFocus, submit, submitError } = useValidatedForm({
    schema: GoalFormSchema,
    defaultValues: { name: savedGoal?.name ?? '', points: String(savedGoal?.points ?? 50) },
    async onSubmit(goal) {
      await setRewardGoal({ deviceId: device.id, goal }).unwrap();
      closeScreen();
    },
  });

  return (
    <ScrollScreen
      header={header}
      footer={<Button label="Save goal" isBusy={formState.isSubmitting} onPress={submit} />}
    >
      <StaleDataBanner />
      <ErrorBanner error={submitError} />
      <FormIntro icon={Flag} title="Something to save for">
        {describeGoalVisibility(device)}
      </FormIntro>
      <FormTextField
        control={control}
        name="name"
        label="Saving for"
        placeholder="A day at the zoo"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('points')}
      />
      <FormTextField control={control} name="points" label="Points needed" inputMode="numeric" selectTextOnFocus />
      {savedGoal && <Button variant="danger" label="Remove goal" onPress={() => setIsRemoving(true)} />}
      {isRemoving ? (
        <RemoveGoalSheet device={device} onRemoved={closeScreen} onCancel={() => setIsRemoving(false)} />
      ) : (
        <DiscardGuard formState={formState} />
      )}
    </ScrollScreen>
  );
}

interface RemoveGoalSheetProps extends DeviceProps {
  onRemoved: () => void;
  onCancel: () => void;
}

function RemoveGoalSheet({ device, onRemoved, onCancel }: RemoveGoalSheetProps): ReactNode {
  const [deleteRewardGoal, { isLoading, error }] = useDeleteRewardGoalMutation();

  async function removeGoal(): Promise<void> {
    const result = await deleteRewardGoal(device.id);
    if (!result.error) onRemoved();
  }

  return (
    <ConfirmSheet
      title="Remove this goal?"
      message={`It disappears for the whole family. ${device.childName} keeps all the points.`}
      confirmLabel="Remove"
      isBusy={isLoading}
      errorMessage={error && describeError(error)}
      onConfirm={() => void removeGoal()}
      onCancel={onCancel}
    />
  );
}
