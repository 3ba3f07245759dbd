import type { Family } from '@family-safety/contract/family';
import type { ReactNode } from 'react';
import { ScrollScreen } from '../../design/screen';
import { ListSkeleton } from '../../design/skeleton';
import { ErrorState } from '../../errors/error-state';
import { useGetFamilyQuery } from './family.api';

interface FamilyLoaderProps {
  /** The header of the loading and error states. */
  header: ReactNode;
  children: (family: Family) => ReactNode;
}

/** Renders a screen once the user's family has loaded. */
export function FamilyLoader({ header, children }: FamilyLoaderProps): ReactNode {
  const query = useGetFamilyQuery();
  if (query.data) return children(query.data);
  return (
    <ScrollScreen header={header}>
      {query.error ? (
        <ErrorState title="We couldn't load your family" query={query} />
      ) : (
        <ListSkeleton label="Loading your family" />
      )}
    </ScrollScreen>
  );
}
