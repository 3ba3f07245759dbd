import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../design/banner';
import { describeError } from './describe-error';

/** Shows why a mutation failed, and nothing while its `error` is undefined. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  if (error === undefined) return null;
  return <Banner tone="danger" icon={CircleAlert} message={describeError(error)} />;
}
