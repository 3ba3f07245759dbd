import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconTile } from '../../design/icon-tile';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { SectionHeader } from '../../design/section-header';
import { useAppSelector } from '../../store/hooks';
import { selectNotificationReadiness } from './notifications.slice';
import { READINESS_DESCRIPTIONS } from './readiness-descriptions';

export function NotificationsSection(): ReactNode {
  const { icon, tone, title } = READINESS_DESCRIPTIONS[useAppSelector(selectNotificationReadiness)];
  return (
    <>
      <SectionHeader title="How we reach you" />
      <ListCard>
        <ListRow
          leading={<IconTile icon={icon} tone={tone} />}
          title="Notifications"
          subtitle={title}
          onPress={() => router.navigate('/settings/notifications')}
        />
      </ListCard>
    </>
  );
}
