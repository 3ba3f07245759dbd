import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import type { Fact } from '../../design/fact-list';
import { FormIntro } from '../../design/form-intro';
import { StackHeader } from '../../design/headers';
import { DepartureForm } from '../family/departure-form';
import { FamilyLoader } from '../family/family-loader';
import { useDeleteAccount } from './use-delete-account';

const header = <StackHeader title="Delete account" />;

const CONSEQUENCES: Fact[] = [
  {
    icon: UserRoundX,
    tone: 'danger',
    title: 'Your details are erased',
    subtitle: 'Your name, e-mail address, phone number, messages and voice clips.',
  },
  {
    icon: LogOut,
    tone: 'danger',
    title: "You're signed out everywhere",
    subtitle: "You no longer get the children's locations, SOS alerts, chat or calls.",
  },
];

export function DeleteAccountScreen(): ReactNode {
  const deleteAccount = useDeleteAccount();
  return (
    <FamilyLoader header={header}>
      {(family) => (
        <DepartureForm
          family={family}
          header={header}
          intro={
            <FormIntro icon={UserRound} title="Delete your account?">
              If you sign in again later, you start afresh.
            </FormIntro>
          }
          consequences={CONSEQUENCES}
          actionLabel="Delete my account"
          confirmation={{
            title: 'Delete your account for good?',
            message: "This can't be undone.",
            confirmLabel: 'Delete for good',
          }}
          sendRequest={deleteAccount}
        />
      )}
    </FamilyLoader>
  );
}
