import { Dice1, Dice2, Dice3, Dice4, Dice5, Dice6, Dices, Moon } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FaceFeature, WatchProps } from '../face/face-feature';

const DIE_FACES = [Dice1, Dice2, Dice3, Dice4, Dice5, Dice6];

function QuietStatus({ watch }: WatchProps): ReactNode {
  const { isQuiet } = useStore(watch.settings.store);
  return isQuiet && <Moon role="img" aria-label="Quiet hours" size={16} color="var(--primary)" />;
}

function DiceGame(): ReactNode {
  const [faceIndex, setFaceIndex] = useState(0);
  const DieFace = DIE_FACES[faceIndex] ?? Dice1;
  return (
    <div className="centered">
      <DieFace role="img" aria-label={`Die showing ${faceIndex + 1}`} size={110} color="var(--primary)" />
      <h2>{DieFace === Dice6 ? 'A six. You win!' : 'Can you roll a six?'}</h2>
      <button onClick={() => setFaceIndex(Math.floor(Math.random() * DIE_FACES.length))}>Roll</button>
    </div>
  );
}

function GameScreen({ watch }: WatchProps): ReactNode {
  const { isQuiet } = useStore(watch.settings.store);
  if (!isQuiet) return <DiceGame />;
  return (
    <div className="centered">
      <Moon size={72} color="var(--primary)" />
      <h2 className="prompt">Quiet time</h2>
      <p className="muted">Games are off for now.</p>
    </div>
  );
}

export const quietHoursFeature: FaceFeature = {
  name: 'quietHours',
  menuItem: { label: 'Game', Icon: Dices, Screen: GameScreen },
  StatusItem: QuietStatus,
};
