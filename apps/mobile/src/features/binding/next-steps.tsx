import { router, type Href } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Contact from 'lucide-react-native/icons/contact';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import type { Fact } from '../../design/fact-list';
import { IconTile } from '../../design/icon-tile';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { useTheme } from '../../design/theme';
import type { DeviceProps } from '../devices/device-route';
import { useGetFamilyQuery } from '../family/family.api';
import { useGetWatchSettingsQuery } from '../watch-settings/watch-settings.api';
import { useListZonesQuery } from '../zones/zones.api';

/** What a newly bound watch still lacks. Each row opens its form, and is marked as done afterwards. */
export function NextSteps({ device: { id: deviceId, childName } }: DeviceProps): ReactNode {
  const contacts = useGetWatchSettingsQuery(deviceId).currentData?.contacts ?? [];
  const zones = useListZonesQuery(deviceId).currentData ?? [];
  const members = useGetFamilyQuery().data?.members ?? [];
  return (
    <ListCard>
      <NextStepRow
        icon={Contact}
        tone="primary"
        title="Add an SOS contact"
        subtitle="Who the watch calls for help"
        href={`/devices/${deviceId}/contacts/new`}
        isDone={contacts.some(({ isSos }) => isSos)}
      />
      <NextStepRow
        icon={ShieldCheck}
        tone="success"
        title="Add a safe zone"
        subtitle={`Know when ${childName} arrives or leaves`}
        href={`/devices/${deviceId}/zones/new`}
        isDone={zones.length > 0}
      />
      <NextStepRow
        icon={UserPlus}
        tone="sleep"
        title="Invite your family"
        subtitle="So that an SOS reaches them too"
        href="/settings/invite"
        isDone={members.length > 1}
      />
    </ListCard>
  );
}

function NextStepRow({ icon, tone, title, subtitle, href, isDone }: Fact & { href: Href; isDone: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={isDone ? 'Done' : subtitle}
      trailing={isDone ? <CircleCheck size={22} color={colors.success} /> : undefined}
      onPress={() => router.push(href)}
    />
  );
}
