import type { Family, Member } from '@family-safety/contract/family';
import { getAccessLevel, type AccessLevel } from '@family-safety/contract/permissions';

const ROLE_DESCRIPTIONS: Record<AccessLevel, { name: string; abilities: string }> = {
  owner: { name: 'Owner and admin', abilities: 'Manages everything, chooses the admins and can delete the family.' },
  admin: { name: 'Admin', abilities: 'Manages watches, safe zones and contacts, and invites or removes members.' },
  member: { name: 'Member', abilities: 'Sees the children, chats, calls and responds to an SOS.' },
};

export function describeRole(member: Member, family: Family): { name: string; abilities: string } {
  return ROLE_DESCRIPTIONS[getAccessLevel(member, family.adminUserId)];
}
