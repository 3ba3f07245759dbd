import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { ActionTile } from '../../design/action-tile';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { useUnreadMessageCount } from './use-unread-message-count';

export function ChatTile({ device }: DeviceSummaryProps): ReactNode {
  const unreadCount = useUnreadMessageCount(device.id);
  return (
    <ActionTile
      icon={MessageCircle}
      label="Chat"
      badgeCount={unreadCount}
      onPress={() => router.push(`/chat/${device.id}`)}
    />
  );
}
