import type { User } from '@family-safety/contract/account';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollScreen } from '../../design/screen';
import { Skeleton, SkeletonBlock } from '../../design/skeleton';
import { CONTROL_HEIGHT, radius, spacing } from '../../design/tokens';
import { ErrorState } from '../../errors/error-state';
import { useGetProfileQuery } from './account.api';

interface ProfileLoaderProps {
  /** The header of the loading and error states. */
  header: ReactNode;
  children: (user: User) => ReactNode;
}

/** Renders a form screen once the signed-in user, who supplies its default values, has loaded. */
export function ProfileLoader({ header, children }: ProfileLoaderProps): ReactNode {
  const profileQuery = useGetProfileQuery();
  if (profileQuery.data) return children(profileQuery.data);
  return (
    <ScrollScreen header={header}>
      {profileQuery.error ? (
        <ErrorState title="We couldn't load your account" query={profileQuery} />
      ) : (
        <Skeleton label="Loading your account">
          <View style={styles.illustration}>
            <SkeletonBlock width={160} height={160} borderRadius={radius.pill} />
          </View>
          <FieldSkeleton />
          <FieldSkeleton />
        </Skeleton>
      )}
    </ScrollScreen>
  );
}

function FieldSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock width="30%" height={16} />
      <SkeletonBlock height={CONTROL_HEIGHT} borderRadius={radius.control} />
    </>
  );
}

const styles = StyleSheet.create({ illustration: { alignItems: 'center', paddingVertical: spacing.small } });
