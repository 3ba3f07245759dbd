import type { RewardGoal } from '@family-safety/contract/rewards';
import Star from 'lucide-react-native/icons/star';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { radius, spacing } from '../../design/tokens';
import { useNumberFormatter } from '../../formatting/use-number-formatter';
import { formatPoints, getPointsUnit } from './format-points';

export function BalanceCard({ balance, goal }: { balance: number; goal: RewardGoal | null }): ReactNode {
  const { colors } = useTheme();
  const formatNumber = useNumberFormatter();
  return (
    <View style={styles.card}>
      <GradientBackground />
      <View accessible aria-label={`Balance, ${formatPoints(balance)}`} style={styles.balanceRow}>
        <View style={styles.balanceTexts}>
          <Text variant="display" color="onReward" maxFontSizeMultiplier={1.2} style={styles.balance}>
            {formatNumber(balance)}
          </Text>
          <Text variant="bodyStrong" color="onReward">
            {getPointsUnit(balance)}
          </Text>
        </View>
        <Star size={68} color={colors.onAccent} fill={colors.onAccent} />
      </View>
      {goal && <GoalProgress balance={balance} goal={goal} />}
    </View>
  );
}

function GradientBackground(): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={colors.rewardGradientStart} />
            <Stop offset={1} stopColor={colors.rewardGradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

function GoalProgress({ balance, goal }: { balance: number; goal: RewardGoal }): ReactNode {
  const { colors } = useTheme();
  const formatNumber = useNumberFormatter();
  const progressPct = Math.min(100, Math.floor((100 * balance) / goal.points));
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${progressPct}%` as const) }));
  const description =
    balance >= goal.points
      ? `Enough for “${goal.name}”!`
      : `${formatNumber(goal.points - balance)} more for “${goal.name}”`;
  return (
    <View accessible role="progressbar" aria-label={description} aria-valuetext={`${progressPct}%`} style={styles.goal}>
      <View style={styles.track}>
        <View style={[StyleSheet.absoluteFill, styles.trackBackground, { backgroundColor: colors.onAccent }]} />
        <Animated.View style={[styles.fill, { backgroundColor: colors.onReward }, fillStyle]} />
      </View>
      <Text variant="labelStrong" color="onReward">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.medium, padding: spacing.xlarge, borderRadius: radius.card, overflow: 'hidden' },
  balanceRow: { flexDirection: 'row', alignItems: 'center' },
  balanceTexts: { flex: 1 },
  balance: { fontSize: 46, lineHeight: 54 },
  goal: { gap: 10 },
  track: { height: 10, borderRadius: radius.pill, overflow: 'hidden' },
  trackBackground: { opacity: 0.55 },
  fill: { height: '100%', borderRadius: radius.pill },
});
