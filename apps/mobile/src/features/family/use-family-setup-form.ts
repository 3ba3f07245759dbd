import type { User } from '@family-safety/contract/account';
import { InviteCodeSchema } from '@family-safety/contract/family';
import { NameSchema } from '@family-safety/contract/text';
import { useEffect } from 'react';
import * as v from 'valibot';
import { playSuccessHaptic } from '../../design/haptics';
import { useValidatedForm, type ValidatedForm } from '../../forms/use-validated-form';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectServerUrl } from '../../store/session.slice';
import { useUpdateProfileMutation } from '../account/account.api';
import { useCreateFamilyMutation, useJoinFamilyMutation } from './family.api';
import { invitationClosed, selectInviteCode } from './invitation.slice';

interface FamilySetupValues {
  mode: 'create' | 'join';
  displayName: string;
  familyName: string;
  inviteCode: string;
}

export type FamilySetupForm = ValidatedForm<FamilySetupValues, FamilySetupValues>;

/** The field of the other `mode` keeps its text and is not validated. */
const FamilySetupSchema: v.GenericSchema<FamilySetupValues> = v.variant('mode', [
  v.object({ mode: v.literal('create'), displayName: NameSchema, familyName: NameSchema, inviteCode: v.string() }),
  v.object({ mode: v.literal('join'), displayName: NameSchema, familyName: v.string(), inviteCode: InviteCodeSchema }),
]);

export function useFamilySetupForm(user: User): FamilySetupForm {
  const dispatch = useAppDispatch();
  const linkInviteCode = useAppSelector((state) => selectInviteCode(state, selectServerUrl(state)));
  const [updateProfile] = useUpdateProfileMutation();
  const [createFamily] = useCreateFamilyMutation();
  const [joinFamily] = useJoinFamilyMutation();
  const form: FamilySetupForm = useValidatedForm({
    schema: FamilySetupSchema,
    defaultValues: { mode: 'create', displayName: user.displayName, familyName: '', inviteCode: '' },
    errorFields: {
      invite_code_invalid: 'inviteCode',
      invite_attempts_exhausted: 'inviteCode',
      member_limit_reached: 'inviteCode',
    },
    async onSubmit({ mode, displayName, familyName, inviteCode }) {
      // `displayName` is saved first, because joining announces it to the other members.
      if (displayName !== user.displayName) await updateProfile({ displayName }).unwrap();
      if (mode === 'create') await createFamily({ name: familyName }).unwrap();
      else await joinFamily({ inviteCode }).unwrap();
      dispatch(invitationClosed());
      playSuccessHaptic();
    },
  });

  // A link can also arrive while the form is open.
  const { setValue } = form;
  useEffect(() => {
    if (linkInviteCode === undefined) return;
    setValue('mode', 'join');
    setValue('inviteCode', linkInviteCode, { shouldValidate: true });
  }, [linkInviteCode, setValue]);

  return form;
}
