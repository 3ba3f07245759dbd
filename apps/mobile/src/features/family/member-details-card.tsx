import type { MemberDetails } from '@family-safety/contract/family';
import { formatPhoneNumber } from '@family-safety/contract/phone-number';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { FactList, type Fact } from '../../design/fact-list';
import { describeRole } from './describe-role';
import type { MemberProps } from './member-loader';

function describeAlertStatus(details: MemberDetails | undefined): Fact {
  if (!details) return { icon: Bell, tone: 'neutral', title: 'Alerts unknown', subtitle: "We can't check right now." };
  if (details.canReceiveAlerts)
    return {
      icon: BellRing,
      tone: 'success',
      title: 'Can receive alerts',
      subtitle: 'Notifications were on when the app was last open.',
    };
  const subtitle =
    details.lastActiveAt === null
      ? 'Not signed in on any phone, so an SOS would be missed.'
      : 'Notifications need turning on in the app, or an SOS could be missed.';
  return { icon: BellOff, tone: 'warning', title: "Can't receive alerts", subtitle };
}

/** `details` is undefined if its request has failed. */
export function MemberDetailsCard({
  family,
  member,
  details,
}: MemberProps & { details: MemberDetails | undefined }): ReactNode {
  const { name, abilities } = describeRole(member, family);
  const facts: Fact[] = [
    describeAlertStatus(details),
    { icon: member.role === 'admin' ? ShieldCheck : UserRound, tone: 'primary', title: name, subtitle: abilities },
  ];
  if (details?.phone)
    facts.push({
      icon: Smartphone,
      tone: 'neutral',
      title: 'Phone number',
      subtitle: formatPhoneNumber(details.phone),
    });
  return <FactList facts={facts} />;
}
