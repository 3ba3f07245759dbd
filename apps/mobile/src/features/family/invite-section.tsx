import { MAX_MEMBERS_PER_FAMILY, type Family } from '@family-safety/contract/family';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Banner } from '../../design/banner';
import { SectionHeader } from '../../design/section-header';
import { useNow } from '../../formatting/use-now';
import { ActiveInviteCard } from './active-invite-card';
import { ExpiredInviteCard } from './expired-invite-card';

/** Shows nothing to a member, because the server sends the invite code to admins only. */
export function InviteSection({ family }: { family: Family }): ReactNode {
  const now = useNow();
  const { name, members, inviteCode, inviteExpiresAt } = family;
  if (inviteCode === undefined || inviteExpiresAt === undefined) return null;
  if (members.length >= MAX_MEMBERS_PER_FAMILY) {
    const message = `${members.length} of ${MAX_MEMBERS_PER_FAMILY} people. Your family is full, so nobody else can join.`;
    return <Banner tone="neutral" icon={Users} message={message} />;
  }
  return (
    <>
      <SectionHeader title="Invite someone" />
      {new Date(inviteExpiresAt) > now ? (
        <ActiveInviteCard familyName={name} inviteCode={inviteCode} expiresAt={inviteExpiresAt} />
      ) : (
        <ExpiredInviteCard />
      )}
    </>
  );
}
