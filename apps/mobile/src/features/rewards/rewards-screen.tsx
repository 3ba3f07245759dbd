import type { RewardGoal, RewardSummary } from '@family-safety/contract/rewards';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Gift from 'lucide-react-native/icons/gift';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../design/button';
import { StackHeader } from '../../design/headers';
import { Screen } from '../../design/screen';
import { spacing } from '../../design/tokens';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { DeviceSummaryRoute } from '../devices/device-route';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { useDeviceSummaries } from '../devices/use-device-summaries';
import { useHasPermission } from '../family/use-has-permission';
import { BalanceCard } from './balance-card';
import { CelebrationSheet } from './celebration-sheet';
import { RewardHistory } from './reward-history';
import { RewardSummaryLoader } from './reward-summary-loader';
import { useGetRewardSummaryQuery } from './rewards.api';
import { SendPointsCard } from './send-points-card';

export function RewardsScreen(): ReactNode {
  return <DeviceSummaryRoute screen={RewardsOverview} />;
}

function RewardsOverview({ device }: DeviceSummaryProps): ReactNode {
  const header = <StackHeader title={`${device.childName}'s rewards`} />;
  return (
    <RewardSummaryLoader deviceId={device.id} header={header}>
      {(summary) => (
        <Screen header={header}>
          <RewardsContent device={device} summary={summary} />
        </Screen>
      )}
    </RewardSummaryLoader>
  );
}

function RewardsContent({ device, summary }: DeviceSummaryProps & { summary: RewardSummary }): ReactNode {
  const summaryQuery = useGetRewardSummaryQuery(device.id);
  const { query: devicesQuery } = useDeviceSummaries();
  const canManageRewards = useHasPermission('manage_rewards');
  const [sentPoints, setSentPoints] = useState<number | null>(null);
  return (
    <>
      <RewardHistory device={device} onRefresh={() => Promise.all([summaryQuery.refetch(), devicesQuery.refetch()])}>
        <StaleDataBanner query={summaryQuery} />
        <BalanceCard balance={device.pointsBalance} goal={summary.goal} />
        <SendPointsCard device={device} summary={summary} onSent={setSentPoints} />
        {canManageRewards && <AdminActions device={device} goal={summary.goal} />}
      </RewardHistory>
      {sentPoints !== null && (
        <CelebrationSheet device={device} points={sentPoints} onClose={() => setSentPoints(null)} />
      )}
    </>
  );
}

function AdminActions({ device, goal }: DeviceSummaryProps & { goal: RewardGoal | null }): ReactNode {
  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label={goal ? 'Edit goal' : 'Set a goal'}
        icon={Flag}
        onPress={() => router.push(`/devices/${device.id}/rewards/goal`)}
        style={styles.action}
      />
      <Button
        variant="secondary"
        label="Redeem"
        icon={Gift}
        isDisabled={device.pointsBalance === 0}
        onPress={() => router.push(`/devices/${device.id}/rewards/redeem`)}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  action: { flexGrow: 1, minWidth: '47%' },
});
