import type { User } from '@family-safety/contract/account';
import HouseHeart from 'lucide-react-native/icons/house-heart';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../design/button';
import { LargeHeader } from '../../design/headers';
import { IconIllustration } from '../../design/illustrations/icon-illustration';
import { ScrollScreen } from '../../design/screen';
import { SegmentedControl } from '../../design/segmented-control';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { useTextSpace } from '../../design/use-text-space';
import { ErrorBanner } from '../../errors/error-banner';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { AccountButton } from '../account/account-button';
import { ProfileLoader } from '../account/profile-loader';
import { FamilySetupFields } from './family-setup-fields';
import { useFamilySetupForm } from './use-family-setup-form';

const MODE_OPTIONS = [
  { value: 'create', label: 'Create' },
  { value: 'join', label: 'Join' },
] as const;

const header = <LargeHeader title="Your family" action={<AccountButton />} />;

export function FamilySetupScreen(): ReactNode {
  return <ProfileLoader header={header}>{(user) => <FamilySetupContent user={user} />}</ProfileLoader>;
}

function FamilySetupContent({ user }: { user: User }): ReactNode {
  const form = useFamilySetupForm(user);
  const mode = useWatch({ control: form.control, name: 'mode' });
  const { isShort } = useTextSpace();
  const isJoining = mode === 'join';
  const footer = (
    <>
      <ErrorBanner error={form.submitError} />
      <Button
        label={isJoining ? 'Join family' : 'Create family'}
        isBusy={form.formState.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <StaleDataBanner />
      {!isShort && (
        <View style={styles.introduction}>
          <IconIllustration icon={isJoining ? Users : HouseHeart} tone="primary" />
          <Text color="textMuted" isCentered>
            Create your family, or join with a code.
          </Text>
        </View>
      )}
      <SegmentedControl
        options={MODE_OPTIONS}
        selectedValue={mode}
        onChange={(newMode) => form.setValue('mode', newMode)}
      />
      <FamilySetupFields form={form} isJoining={isJoining} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.large, paddingVertical: spacing.medium },
});
