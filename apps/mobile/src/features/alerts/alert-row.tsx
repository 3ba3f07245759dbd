import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconTile } from '../../design/icon-tile';
import { ListRow } from '../../design/list-row';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { radius } from '../../design/tokens';
import { useTextSpace } from '../../design/use-text-space';
import type { LocalizedAlert } from './alert-list-items';
import { describeAlert } from './describe-alert';
import { useAlertSummary } from './use-alert-summary';
import { useIsUnread } from './use-is-unread';
import { useOpenAlert } from './use-open-alert';

/** The window width, at the default text size, from which the time has a column of its own. */
const MIN_TIME_COLUMN_WINDOW_WIDTH = 340;

export function AlertRow({ alert, device, timeText }: LocalizedAlert): ReactNode {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  // With `isNarrow`, the row omits `leading` and so the unread dot.
  const { isNarrow } = useTextSpace();
  const openAlert = useOpenAlert();
  const isUnread = useIsUnread(alert);
  const summary = useAlertSummary(alert, device);
  const { icon, tone, title } = describeAlert(alert, device.childName);
  const hasTimeColumn = windowWidth >= MIN_TIME_COLUMN_WINDOW_WIDTH * fontScale;
  const time = (
    <Text variant={isUnread ? 'labelStrong' : 'label'} color={isUnread ? 'primary' : 'textMuted'}>
      {isUnread && isNarrow ? `New · ${timeText}` : timeText}
    </Text>
  );
  return (
    <ListRow
      label={[isUnread && 'Unread', title, timeText, summary].filter(Boolean).join(', ')}
      leading={
        <View>
          <IconTile icon={icon} tone={tone} />
          {isUnread && <UnreadDot />}
        </View>
      }
      title={title}
      subtitle={summary}
      annotation={hasTimeColumn ? null : time}
      trailing={hasTimeColumn ? time : null}
      onPress={() => openAlert(alert)}
    />
  );
}

function UnreadDot(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.unreadDot, { backgroundColor: colors.primary, borderColor: colors.surface }]} />;
}

const styles = StyleSheet.create({
  unreadDot: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 15,
    height: 15,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
