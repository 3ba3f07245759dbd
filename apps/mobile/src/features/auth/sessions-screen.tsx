import type { SessionSummary } from '@family-safety/contract/auth';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { EmptyState } from '../../design/empty-state';
import { StackHeader } from '../../design/headers';
import { IconIllustration } from '../../design/illustrations/icon-illustration';
import { ListCard } from '../../design/list-card';
import { ScrollScreen } from '../../design/screen';
import { SectionHeader } from '../../design/section-header';
import { ListSkeleton } from '../../design/skeleton';
import { StatusLine } from '../../design/status-line';
import { ErrorState } from '../../errors/error-state';
import type { QueryStatus } from '../../errors/query-status';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { useListSessionsQuery } from './auth.api';
import { SessionRow } from './session-row';

export function SessionsScreen(): ReactNode {
  const query = useListSessionsQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <ScrollScreen header={<StackHeader title="Signed-in phones" />} onRefresh={query.refetch}>
      <SessionList sessions={query.data} query={query} />
    </ScrollScreen>
  );
}

function SessionList({ sessions, query }: { sessions: SessionSummary[] | undefined; query: QueryStatus }): ReactNode {
  if (!sessions && query.error !== undefined) return <ErrorState title="We couldn't load your phones" query={query} />;
  if (!sessions) return <ListSkeleton label="Loading your phones" rowCount={2} />;

  const currentSession = sessions.find(({ isCurrent }) => isCurrent);
  const otherSessions = sessions.filter(({ isCurrent }) => !isCurrent);
  return (
    <>
      <StaleDataBanner query={query} />
      <SectionHeader title="This phone" />
      <ListCard>{currentSession && <SessionRow session={currentSession} />}</ListCard>
      {otherSessions.length === 0 ? (
        <EmptyState
          illustration={<IconIllustration icon={ShieldCheck} tone="success" />}
          title="Just this phone"
          message="You aren't signed in anywhere else."
        />
      ) : (
        <>
          <SectionHeader title="Other phones" />
          <ListCard>
            {otherSessions.map((session) => (
              <SessionRow key={session.id} session={session} />
            ))}
          </ListCard>
          <StatusLine icon={Info} tone="neutral" text="Sign out any lost or unfamiliar phone" isCentered />
        </>
      )}
    </>
  );
}
