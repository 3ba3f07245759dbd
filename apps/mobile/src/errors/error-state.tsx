import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Button } from '../design/button';
import { EmptyState } from '../design/empty-state';
import { IconIllustration } from '../design/illustrations/icon-illustration';
import { getErrorCode } from './api-error';
import { describeError } from './describe-error';
import type { QueryStatus } from './query-status';

/** Replaces the content of a `query` that failed and has no cached data. `title` reads "We couldn't load …". */
export function ErrorState({ title, query }: { title: string; query: QueryStatus }): ReactNode {
  const isUnreachable = getErrorCode(query.error) === 'unreachable';
  return (
    <EmptyState
      illustration={<IconIllustration icon={isUnreachable ? WifiOff : CloudAlert} tone="warning" />}
      title={title}
      message={describeError(query.error)}
    >
      <Button label="Retry" icon={RefreshCw} isBusy={query.isFetching} onPress={() => void query.refetch()} />
    </EmptyState>
  );
}
