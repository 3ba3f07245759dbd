import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { DepartureScreen, type Departure } from '../family/departure-screen';
import { useDeleteAccount } from './use-delete-account';

const ACCOUNT_DELETION: Departure = {
  screenTitle: 'Delete account',
  icon: UserRound,
  formatQuestion: () => 'Delete your account?',
  introduction: 'If you sign in again later, you start afresh.',
  consequences: [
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
  ],
  actionLabel: 'Delete my account',
  confirmation: {
    title: 'Delete your account for good?',
    message: "This can't be undone.",
    confirmLabel: 'Delete for good',
  },
};

export function DeleteAccountScreen(): ReactNode {
  const deleteAccount = useDeleteAccount();
  return <DepartureScreen departure={ACCOUNT_DELETION} sendRequest={deleteAccount} />;
}
