import DoorOpen from 'lucide-react-native/icons/door-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import type { Fact } from '../../design/fact-list';
import { FormIntro } from '../../design/form-intro';
import { StackHeader } from '../../design/headers';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session.slice';
import { DepartureForm } from './departure-form';
import { FamilyLoader } from './family-loader';
import { useLeaveFamilyMutation } from './family.api';

const header = <StackHeader title="Leave family" />;

const CONSEQUENCES: Fact[] = [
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
];

export function LeaveFamilyScreen(): ReactNode {
  const userId = useAppSelector(selectUserId);
  const [leaveFamily] = useLeaveFamilyMutation();
  if (userId === null) return null;
  return (
    <FamilyLoader header={header}>
      {(family) => (
        <DepartureForm
          family={family}
          header={header}
          intro={
            <FormIntro icon={DoorOpen} title={`Leave ${family.name}?`}>
              Everything about the children is erased from this phone.
            </FormIntro>
          }
          consequences={CONSEQUENCES}
          actionLabel="Leave this family"
          confirmation={{
            title: 'Leave now?',
            message: "You won't see the children or get their SOS alerts any more.",
            confirmLabel: 'Leave now',
          }}
          sendRequest={(succession) => leaveFamily({ userId, succession }).unwrap()}
        />
      )}
    </FamilyLoader>
  );
}
