import DoorOpen from 'lucide-react-native/icons/door-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session.slice';
import { DepartureScreen, type Departure } from './departure-screen';
import { useLeaveFamilyMutation } from './family.api';

const FAMILY_DEPARTURE: Departure = {
  screenTitle: 'Leave family',
  icon: DoorOpen,
  formatQuestion: (familyName) => `Leave ${familyName}?`,
  introduction: 'Everything about the children is erased from this phone.',
  consequences: [
    {
      icon: EyeOff,
      tone: 'danger',
      title: 'Your access ends now',
      subtitle: "You no longer get the children's locations, SOS alerts, chat or calls.",
    },
    {
      icon: UserRound,
      tone: 'primary',
      title: 'You keep your account',
      subtitle: 'You can create or join another family.',
    },
  ],
  actionLabel: 'Leave this family',
  confirmation: {
    title: 'Leave now?',
    message: "You won't see the children or get their SOS alerts any more.",
    confirmLabel: 'Leave now',
  },
};

export function LeaveFamilyScreen(): ReactNode {
  const userId = useAppSelector(selectUserId);
  const [leaveFamily] = useLeaveFamilyMutation();
  if (userId === null) return null;

  return (
    <DepartureScreen
      departure={FAMILY_DEPARTURE}
      sendRequest={(succession) => leaveFamily({ userId, succession }).unwrap()}
    />
  );
}
