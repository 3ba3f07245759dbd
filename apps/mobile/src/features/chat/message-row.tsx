import type { Message, MessageStatus } from '@family-safety/contract/chat';
import type { Device } from '@family-safety/contract/devices';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import type { DateFormatter } from '../../formatting/date-formatter';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session.slice';
import { ChildAvatar } from '../devices/child-avatar';
import { MemberAvatar } from '../family/member-avatar';
import { useMediaSource } from '../media/use-media-source';
import { Bubble, BubbleStatus, BubbleText, OwnMessageLayout } from './bubble';
import { ChatPhoto } from './chat-photo';
import { ClipPlayer } from './clip-player';
import { describeMessage, getSenderName } from './describe-message';
import { CallLine, PointsLine } from './thread-lines';

const AVATAR_SIZE = 30;
const STATUS_TEXTS: Record<MessageStatus, string> = { sent: 'Sent', delivered: 'Delivered', read: 'Read by watch' };

interface MessageRowProps {
  message: Message;
  device: Device;
  formatter: DateFormatter;
}

export function MessageRow({ message, device, formatter }: MessageRowProps): ReactNode {
  const parties = { childName: device.childName, userId: useAppSelector(selectUserId) };
  const timeText = formatter.formatTime(message.createdAt);
  if (message.kind === 'points') return <PointsLine text={describeMessage(message, parties)} note={message.body} />;
  if (message.kind === 'voice_call' || message.kind === 'video_call') {
    return <CallLine text={describeMessage(message, parties)} timeText={timeText} message={message} />;
  }

  const isOwn = message.senderId === parties.userId;
  const bubble = (
    <Bubble isOwn={isOwn}>
      <MessageBody message={message} device={device} formatter={formatter} isOwn={isOwn} />
    </Bubble>
  );
  if (isOwn) {
    return (
      <OwnMessageLayout>
        {bubble}
        <BubbleStatus
          text={`${timeText} · ${STATUS_TEXTS[message.status]}`}
          icon={message.status === 'sent' ? Check : CheckCheck}
          iconColor={message.status === 'read' ? 'primary' : 'textMuted'}
        />
      </OwnMessageLayout>
    );
  }

  const senderName = getSenderName(message, parties);
  return (
    <View style={styles.row}>
      {message.senderType === 'device' ? (
        <ChildAvatar device={device} size={AVATAR_SIZE} />
      ) : (
        <MemberAvatar userId={message.senderId ?? ''} displayName={senderName} size={AVATAR_SIZE} />
      )}
      <View style={styles.column}>
        <Text variant="caption" color="textMuted" style={styles.sender}>
          {senderName} · {timeText}
        </Text>
        {bubble}
      </View>
    </View>
  );
}

function MessageBody({ message, device, formatter, isOwn }: MessageRowProps & { isOwn: boolean }): ReactNode {
  const { id, kind, body, mediaUrl, durationS, waveform, createdAt } = message;
  const source = useMediaSource(mediaUrl);
  if (mediaUrl === null || source === null) return <BubbleText isOwn={isOwn} text={body ?? ''} />;
  if (kind === 'photo') {
    return <ChatPhoto mediaPath={mediaUrl} senderName={device.childName} sentAt={createdAt} formatter={formatter} />;
  }
  return (
    <ClipPlayer clip={{ id, durationS: durationS ?? 0, waveform: waveform ?? [] }} source={source} isOwn={isOwn} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.small, paddingEnd: spacing.xxlarge },
  column: { flex: 1, alignItems: 'flex-start', gap: spacing.tiny },
  sender: { paddingStart: 6 },
});
