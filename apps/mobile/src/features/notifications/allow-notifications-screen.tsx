import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactNode } from 'react';
import { Button } from '../../design/button';
import { EmptyState } from '../../design/empty-state';
import { ScrollScreen } from '../../design/screen';
import { useCloseScreen } from '../../forms/use-close-screen';
import { useAppDispatch } from '../../store/hooks';
import { requestNotificationPermission } from './notifications.thunks';
import { SampleNotifications } from './sample-notifications';

/** Explains the permission before the system prompt, which iOS shows only once. */
export function AllowNotificationsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const [isPrompting, setIsPrompting] = useState(false);

  function showPrompt(): void {
    setIsPrompting(true);
    void dispatch(requestNotificationPermission()).finally(() => {
      setIsPrompting(false);
      closeScreen();
    });
  }

  const footer = (
    <>
      <Button label="Turn on alerts" icon={BellRing} isBusy={isPrompting} onPress={showPrompt} />
      <Button variant="secondary" label="Not now" onPress={closeScreen} />
    </>
  );
  return (
    <ScrollScreen header={null} footer={footer}>
      <EmptyState
        illustration={<SampleNotifications />}
        title="Don't miss an SOS"
        message="Allow notifications so your child can reach you even when the app is closed. You can choose the other alerts in Settings."
      />
    </ScrollScreen>
  );
}
