import './points.css';
import type { RewardGoal } from '@family-safety/contract/rewards';
import { Star } from 'lucide-react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FaceFeature, WatchProps } from '../face/face-feature';
import { ProgressRing } from './progress-ring';

const REWARD_COLOR = '#f5b014';

function GoldStar({ size }: { size: number }): ReactNode {
  return <Star size={size} color={REWARD_COLOR} fill={REWARD_COLOR} />;
}

function GoalStatus({ goal, balance }: { goal: RewardGoal; balance: number }): ReactNode {
  return (
    <div>
      <h2>{goal.name}</h2>
      <p className="muted">{balance >= goal.points ? 'You did it!' : `${goal.points - balance} to go`}</p>
    </div>
  );
}

function PointsScreen({ watch }: WatchProps): ReactNode {
  const { balance, goal } = useStore(watch.points.store);
  return (
    <div className="centered">
      <ProgressRing fraction={goal ? balance / goal.points : 0} color={REWARD_COLOR}>
        <GoldStar size={24} /> {balance.toLocaleString()}
      </ProgressRing>
      {goal ? <GoalStatus goal={goal} balance={balance} /> : <p className="muted">Your family sends you points</p>}
    </div>
  );
}

function CelebrationOverlay({ watch }: WatchProps): ReactNode {
  const { unseenPoints, latestReward } = useStore(watch.points.store);
  if (unseenPoints <= 0) return null;
  const singleReward = latestReward?.points === unseenPoints ? latestReward : null;
  return (
    <div className="overlay centered" role="alert">
      {/* `key` restarts the animation when more points arrive. */}
      <div key={unseenPoints} className="celebration-stars">
        <GoldStar size={28} />
        <GoldStar size={60} />
        <GoldStar size={28} />
      </div>
      <div>
        <h2 className="prompt">
          +{unseenPoints} {unseenPoints === 1 ? 'point' : 'points'}
        </h2>
        <p className="muted">From {singleReward?.senderName ?? 'your family'}</p>
        <p className="celebration-note">{singleReward?.note}</p>
      </div>
      <button onClick={() => watch.points.dismissCelebration()}>Hooray!</button>
    </div>
  );
}

export const pointsFeature: FaceFeature = {
  name: 'points',
  menuItem: { label: 'Points', Icon: Star, Screen: PointsScreen },
  Overlay: CelebrationOverlay,
};
