import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useShowToast } from '../../design/toast';
import { useAppEvent } from '../../realtime/use-app-event';

/** Announces each new member, because a member can see the children's locations. */
export function useMemberJoinedToast(): void {
  const showToast = useShowToast();
  useAppEvent('member_joined', ({ displayName }) => {
    showToast({
      icon: UserPlus,
      tone: 'primary',
      title: `${displayName} joined your family`,
      onPress: () => router.navigate('/settings'),
    });
  });
}
