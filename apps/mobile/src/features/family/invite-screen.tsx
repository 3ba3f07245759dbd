import { MAX_MEMBERS_PER_FAMILY, type Family } from '@family-safety/contract/family';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { EmptyState } from '../../design/empty-state';
import { StackHeader } from '../../design/headers';
import { IconIllustration } from '../../design/illustrations/icon-illustration';
import { ScrollScreen } from '../../design/screen';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { useNow } from '../../formatting/use-now';
import { ActiveInvite } from './active-invite';
import { ExpiredInvite } from './expired-invite';
import { FamilyLoader } from './family-loader';
import { PermissionGuard } from './permission-guard';

const header = <StackHeader title="Invite someone" />;

export function InviteScreen(): ReactNode {
  return (
    <PermissionGuard permission="manage_members">
      <FamilyLoader header={header}>
        {(family) => (
          <ScrollScreen header={header}>
            <StaleDataBanner />
            <InviteContent family={family} />
          </ScrollScreen>
        )}
      </FamilyLoader>
    </PermissionGuard>
  );
}

function InviteContent({ family }: { family: Family }): ReactNode {
  const now = useNow();
  const { name, members, inviteCode, inviteExpiresAt } = family;
  if (members.length >= MAX_MEMBERS_PER_FAMILY) {
    return (
      <EmptyState
        illustration={<IconIllustration icon={Users} tone="primary" />}
        title="Your family is full"
        message={`${members.length} of ${MAX_MEMBERS_PER_FAMILY} people. Remove someone in Settings to make room.`}
      />
    );
  }
  if (inviteCode === undefined || inviteExpiresAt === undefined || new Date(inviteExpiresAt) <= now)
    return <ExpiredInvite />;
  return <ActiveInvite familyName={name} inviteCode={inviteCode} expiresAt={inviteExpiresAt} />;
}
