import type { Message, MessageStatus } from '@family-safety/contract/chat';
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
import type { DeviceSummary } from '../devices/device-summary';
import { MemberAvatar } from '../family/member-avatar';
import { useMediaSource } from '../media/use-media-source';
import { Bubble, BubbleStatus, BubbleText, MAX_CAPTION_FONT_SCALE, OwnMessageLayout } from './bubble';
import { ChatPhoto } from './chat-photo';
import { ClipPlayer } from './clip-player';
import { describeMessage, getSenderName } from './describe-message';
import type { GroupPosition } from './thread-items';
import { CallLine, PointsLine } from './thread-lines';

const AVATAR_SIZE = 30;
const STATUS_TEXTS: Record<MessageStatus, string> = { sent: 'Sent', delivered: 'Delivered', read: 'Read by watch' };

interface MessageRowProps {
  message: Message;
  device: DeviceSummary;
  formatter: DateFormatter;
}

export function MessageRow({
  message,
  device,
  formatter,
  isFirstOfGroup,
  isLastOfGroup,
}: MessageRowProps & GroupPosition): ReactNode {
  const parties = { childName: device.childName, userId: useAppSelector(selectUserId) };
  const timeText = formatter.formatTime(message.createdAt);
  if (message.kind === 'points') return <PointsLine text={describeMessage(message, parties)} note={message.body} />;
  if (message.kind === 'voice_call' || message.kind === 'video_call') {
    return <CallLine device={device} text={describeMessage(message, parties)} timeText={timeText} message={message} />;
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
        {isLastOfGroup && (
          <BubbleStatus
            text={`${timeText} · ${STATUS_TEXTS[message.status]}`}
            icon={message.status === 'sent' ? Check : CheckCheck}
            iconColor={message.status === 'read' ? 'primary' : 'textMuted'}
          />
        )}
      </OwnMessageLayout>
    );
  }

  const senderName = getSenderName(message, parties);
  const avatar =
    message.senderType === 'device' ? (
      <ChildAvatar device={device} size={AVATAR_SIZE} />
    ) : (
      <MemberAvatar userId={message.senderId ?? ''} displayName={senderName} size={AVATAR_SIZE} />
    );
  return (
    <View style={styles.row}>
      <View style={styles.avatar}>{isLastOfGroup && avatar}</View>
      <View style={styles.column}>
        {isFirstOfGroup && (
          <Text
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
            style={styles.sender}
          >
            {senderName} · {timeText}
          </Text>
        )}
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
  avatar: { width: AVATAR_SIZE },
  column: { flex: 1, alignItems: 'flex-start', gap: spacing.tiny },
  sender: { paddingStart: 6 },
});
