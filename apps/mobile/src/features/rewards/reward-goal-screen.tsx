import { PointsCostSchema, RewardGoalInputSchema, type RewardGoal } from '@family-safety/contract/rewards';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { Button } from '../../design/button';
import { FormIntro } from '../../design/form-intro';
import { StackHeader } from '../../design/headers';
import { IconButton } from '../../design/icon-button';
import { ScrollScreen } from '../../design/screen';
import { ErrorBanner } from '../../errors/error-banner';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { ConfirmRequestSheet } from '../../forms/confirm-request-sheet';
import { DiscardGuard } from '../../forms/discard-guard';
import { FormTextField } from '../../forms/form-text-field';
import { createTypedIntegerSchema } from '../../forms/typed-integer-schema';
import { useCloseScreen } from '../../forms/use-close-screen';
import { useValidatedForm } from '../../forms/use-validated-form';
import { DeviceSummaryRoute } from '../devices/device-route';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { PermissionGuard } from '../family/permission-guard';
import { describeGoalVisibility } from './describe-watch-rewards';
import { RewardSummaryLoader } from './reward-summary-loader';
import { useDeleteRewardGoalMutation, useSetRewardGoalMutation } from './rewards.api';

const GoalFormSchema = v.object({
  ...RewardGoalInputSchema.entries,
  points: createTypedIntegerSchema(PointsCostSchema),
});

const TITLE = 'Points goal';

export function RewardGoalScreen(): ReactNode {
  return (
    <PermissionGuard permission="manage_rewards">
      <DeviceSummaryRoute screen={GoalEditor} />
    </PermissionGuard>
  );
}

function GoalEditor({ device }: DeviceSummaryProps): ReactNode {
  return (
    <RewardSummaryLoader deviceId={device.id} header={<StackHeader title={TITLE} />}>
      {({ goal }) => <GoalForm device={device} savedGoal={goal} />}
    </RewardSummaryLoader>
  );
}

function GoalForm({ device, savedGoal }: DeviceSummaryProps & { savedGoal: RewardGoal | null }): ReactNode {
  const [setRewardGoal] = useSetRewardGoalMutation();
  const [deleteRewardGoal] = useDeleteRewardGoalMutation();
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
  const removeButton = <IconButton label="Remove goal" icon={Trash} onPress={() => setIsRemoving(true)} />;

  return (
    <ScrollScreen
      header={<StackHeader title={TITLE} action={savedGoal && removeButton} />}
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
      {isRemoving ? (
        <ConfirmRequestSheet
          title="Remove this goal?"
          message={`It disappears for the whole family. ${device.childName} keeps all the points.`}
          confirmLabel="Remove"
          sendRequest={() => deleteRewardGoal(device.id).unwrap()}
          onSuccess={closeScreen}
          onClose={() => setIsRemoving(false)}
        />
      ) : (
        <DiscardGuard formState={formState} />
      )}
    </ScrollScreen>
  );
}
