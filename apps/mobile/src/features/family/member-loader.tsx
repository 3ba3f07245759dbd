import type { Family, Member } from '@family-safety/contract/family';
import { router, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Button } from '../../design/button';
import { EmptyState } from '../../design/empty-state';
import { IconIllustration } from '../../design/illustrations/icon-illustration';
import { ScrollScreen } from '../../design/screen';
import { FamilyLoader } from './family-loader';

export interface MemberProps {
  family: Family;
  member: Member;
}

interface MemberLoaderProps {
  header: ReactNode;
  children: (props: MemberProps) => ReactNode;
}

/** Renders a screen with the member whom the route's `userId` names, or the reason why there is none. */
export function MemberLoader({ header, children }: MemberLoaderProps): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();

  function renderMember(family: Family): ReactNode {
    const member = family.members.find((candidate) => candidate.userId === userId);
    if (member) return children({ family, member });
    return (
      <ScrollScreen header={header}>
        <EmptyState
          illustration={<IconIllustration icon={Users} tone="primary" />}
          title="This person isn't in your family"
          message="They may have left or been removed."
        >
          <Button label="Go to Settings" onPress={() => router.dismissTo('/settings')} />
        </EmptyState>
      </ScrollScreen>
    );
  }

  return <FamilyLoader header={header}>{renderMember}</FamilyLoader>;
}
