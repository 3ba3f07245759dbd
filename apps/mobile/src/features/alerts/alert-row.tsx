import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../design/icon-tile';
import { ListRow } from '../../design/list-row';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { radius, spacing } from '../../design/tokens';
import type { LocalizedAlert } from './alert-list-items';
import { describeAlert } from './describe-alert';
import { useAlertSummary } from './use-alert-summary';
import { useIsUnread } from './use-is-unread';
import { useOpenAlert } from './use-open-alert';

export function AlertRow({ alert, device, timeText }: LocalizedAlert): ReactNode {
  const { colors } = useTheme();
  const openAlert = useOpenAlert();
  const isUnread = useIsUnread(alert);
  const summary = useAlertSummary(alert, device);
  const { icon, tone, title } = describeAlert(alert, device.childName);
  return (
    <ListRow
      label={[isUnread && 'Unread', title, timeText, summary].filter(Boolean).join(', ')}
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={summary}
      annotation={
        <View style={styles.time}>
          <Text variant={isUnread ? 'labelStrong' : 'label'} color={isUnread ? 'primary' : 'textMuted'}>
            {timeText}
          </Text>
          {isUnread && <View style={[styles.unreadDot, { backgroundColor: colors.primary }]} />}
        </View>
      }
      trailing={null}
      onPress={() => openAlert(alert)}
    />
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  unreadDot: { width: 10, height: 10, borderRadius: radius.pill },
});
