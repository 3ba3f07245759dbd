import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { Button } from '../../design/button';
import { EmptyState } from '../../design/empty-state';
import { WatchIllustration } from '../../design/illustrations/watch-illustration';
import { useTheme } from '../../design/theme';
import { useHasPermission } from '../family/use-has-permission';

interface NoWatchStateProps {
  /** What an admin gains on this screen by binding a watch. */
  message?: string;
}

export function NoWatchState({
  message = "Bind your child's watch to see where they are, chat and call.",
}: NoWatchStateProps): ReactNode {
  const { colors } = useTheme();
  const canBind = useHasPermission('manage_devices');
  return (
    <EmptyState
      illustration={
        <WatchIllustration>
          <Plus size={40} color={colors.onAccent} />
        </WatchIllustration>
      }
      title="No watch yet"
      message={canBind ? message : "When your family's admin binds a watch, you'll see it here."}
    >
      {canBind && <Button label="Bind watch" icon={QrCode} onPress={() => router.push('/bind')} />}
    </EmptyState>
  );
}
