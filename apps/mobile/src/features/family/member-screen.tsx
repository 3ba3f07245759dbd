import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../design/chip';
import { StackHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { ListSkeleton } from '../../design/skeleton';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import { describeActivity } from '../auth/describe-activity';
import { useListMembersQuery } from './family.api';
import { MemberActions } from './member-actions';
import { MemberAvatar } from './member-avatar';
import { MemberDetailsCard } from './member-details-card';
import { MemberLoader, type MemberProps } from './member-loader';

const header = <StackHeader title="Family member" />;

export function MemberScreen(): ReactNode {
  return <MemberLoader header={header}>{(props) => <MemberContent {...props} />}</MemberLoader>;
}

function MemberContent({ family, member }: MemberProps): ReactNode {
  const now = useNow();
  const { getCalendarDate, formatCalendarDate } = useDateFormatter();
  const query = useListMembersQuery(undefined, { refetchOnMountOrArgChange: true });
  const details = query.data?.find(({ userId }) => userId === member.userId);
  const joinDateText = formatCalendarDate(getCalendarDate(member.joinedAt), {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

  return (
    <ScrollScreen header={header} onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      <View style={styles.identity}>
        <MemberAvatar userId={member.userId} displayName={member.displayName} size={88} />
        <Text role="heading" variant="headline" isCentered>
          {member.displayName}
        </Text>
        <ChipRow isCentered>
          {details?.lastActiveAt && <Chip icon={Clock} text={describeActivity(details.lastActiveAt, now)} />}
          <Chip text={`Joined ${joinDateText}`} />
        </ChipRow>
      </View>
      {query.isLoading ? (
        <ListSkeleton label="Loading this member" rowCount={2} />
      ) : (
        <MemberDetailsCard family={family} member={member} details={details} />
      )}
      <MemberActions family={family} member={member} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.small, paddingBottom: spacing.small },
});
