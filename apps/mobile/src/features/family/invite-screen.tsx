import { MAX_MEMBERS_PER_FAMILY, type Family } from '@family-safety/contract/family';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Banner } from '../../design/banner';
import { FormIntro } from '../../design/form-intro';
import { StackHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { useNow } from '../../formatting/use-now';
import { ActiveInviteCard } from './active-invite-card';
import { ExpiredInviteCard } from './expired-invite-card';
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
            <FormIntro icon={UserPlus} title="Your invite code">
              A parent, grandparent or carer installs the app, signs in and joins {family.name} with this code.
            </FormIntro>
            <InviteCard family={family} />
          </ScrollScreen>
        )}
      </FamilyLoader>
    </PermissionGuard>
  );
}

function InviteCard({ family }: { family: Family }): ReactNode {
  const now = useNow();
  const { name, members, inviteCode, inviteExpiresAt } = family;
  if (members.length >= MAX_MEMBERS_PER_FAMILY) {
    const message = `${members.length} of ${MAX_MEMBERS_PER_FAMILY} people. Your family is full, so nobody else can join.`;
    return <Banner tone="neutral" icon={Users} message={message} />;
  }
  if (inviteCode === undefined || inviteExpiresAt === undefined || new Date(inviteExpiresAt) <= now)
    return <ExpiredInviteCard />;
  return <ActiveInviteCard familyName={name} inviteCode={inviteCode} expiresAt={inviteExpiresAt} />;
}
