import { FamilyInputSchema } from '@family-safety/contract/family';
import HouseHeart from 'lucide-react-native/icons/house-heart';
import type { ReactNode } from 'react';
import { Button } from '../../design/button';
import { FormIntro } from '../../design/form-intro';
import { StackHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { ErrorBanner } from '../../errors/error-banner';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { DiscardGuard } from '../../forms/discard-guard';
import { FormTextField } from '../../forms/form-text-field';
import { useCloseScreen } from '../../forms/use-close-screen';
import { useValidatedForm } from '../../forms/use-validated-form';
import { FamilyLoader } from './family-loader';
import { useRenameFamilyMutation } from './family.api';
import { PermissionGuard } from './permission-guard';

const header = <StackHeader title="Rename family" />;

export function FamilyNameScreen(): ReactNode {
  return (
    <PermissionGuard permission="rename_family">
      <FamilyLoader header={header}>{({ name }) => <FamilyNameForm name={name} />}</FamilyLoader>
    </PermissionGuard>
  );
}

function FamilyNameForm({ name }: { name: string }): ReactNode {
  const closeScreen = useCloseScreen();
  const [renameFamily] = useRenameFamilyMutation();
  const { control, formState, submit, submitError } = useValidatedForm({
    schema: FamilyInputSchema,
    defaultValues: { name },
    async onSubmit(input) {
      await renameFamily(input).unwrap();
      closeScreen();
    },
  });

  return (
    <ScrollScreen header={header} footer={<Button label="Save" isBusy={formState.isSubmitting} onPress={submit} />}>
      <StaleDataBanner />
      <FormIntro icon={HouseHeart} title="Name your family">
        Everyone in your family sees this name.
      </FormIntro>
      <ErrorBanner error={submitError} />
      <FormTextField
        control={control}
        name="name"
        label="Family name"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <DiscardGuard formState={formState} />
    </ScrollScreen>
  );
}
