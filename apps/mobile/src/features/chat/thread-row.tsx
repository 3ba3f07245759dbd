import type { Message, Thread } from '@family-safety/contract/chat';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../../design/count-badge';
import { SkeletonBlock } from '../../design/skeleton';
import { Text } from '../../design/text';
import { radius, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session.slice';
import { ChildAvatar } from '../devices/child-avatar';
import type { DeviceSummary } from '../devices/device-summary';
import { describeMessage } from './describe-message';
import { selectDraft, selectOutboxEntries } from './outbox.slice';

const AVATAR_SIZE = 52;
const FAILURE_PREVIEW = "A message wasn't sent";

function usePreview({ id, childName }: DeviceSummary, lastMessage: Message | null): string {
  const userId = useAppSelector(selectUserId);
  const draft = useAppSelector((state) => selectDraft(state, id));
  const entries = useAppSelector(selectOutboxEntries).filter(({ deviceId }) => deviceId === id);
  if (entries.some(({ errorCode }) => errorCode !== null)) return FAILURE_PREVIEW;
  if (entries.length > 0) return 'Sending your message…';
  if (draft?.clip) return 'Draft: voice message';
  if (draft?.text.trim()) return `Draft: ${draft.text}`;
  return lastMessage ? describeMessage(lastMessage, { childName, userId }) : `Say hello to ${childName}`;
}

function MessageTime({ createdAt, timeZone }: { createdAt: string; timeZone: string }): ReactNode {
  const { getCalendarDate, formatTime, formatCalendarDate } = useDateFormatter(timeZone);
  const calendarDate = getCalendarDate(createdAt);
  const isToday = calendarDate === getCalendarDate(useNow());
  return (
    <Text variant="caption" color="textMuted">
      {isToday ? formatTime(createdAt) : formatCalendarDate(calendarDate, { day: 'numeric', month: 'short' })}
    </Text>
  );
}

export function ThreadRow({ device, thread }: { device: DeviceSummary; thread?: Thread }): ReactNode {
  const { lastMessage = null, unreadCount = 0 } = thread ?? {};
  const preview = usePreview(device, lastMessage);
  const previewColor = unreadCount > 0 ? 'text' : 'textMuted';
  return (
    <Touchable
      label={`${device.childName}, ${unreadCount > 0 ? `${unreadCount} unread, ` : ''}${preview}`}
      onPress={() => router.push(`/chat/${device.id}`)}
      style={styles.row}
    >
      <ChildAvatar device={device} size={AVATAR_SIZE} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong">{device.childName}</Text>
          {lastMessage && <MessageTime createdAt={lastMessage.createdAt} timeZone={device.timeZone} />}
        </View>
        <View style={styles.previewLine}>
          <Text
            variant="label"
            color={preview === FAILURE_PREVIEW ? 'danger' : previewColor}
            numberOfLines={2}
            style={styles.preview}
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}

export function ThreadRowSkeleton(): ReactNode {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radius.pill} />
      <View style={styles.skeletonTexts}>
        <SkeletonBlock width="35%" height={15} />
        <SkeletonBlock width="70%" height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium, paddingVertical: spacing.large },
  texts: { flex: 1, gap: 2 },
  skeletonTexts: { flex: 1, gap: spacing.small },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  previewLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  preview: { flex: 1 },
});
