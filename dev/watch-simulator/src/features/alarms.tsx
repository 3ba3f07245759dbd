import './settings-list.css';
import type { Alarm } from '@family-safety/contract/alarms';
import { AlarmClock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FaceFeature, WatchProps } from '../face/face-feature';
import { useRingtone } from '../face/use-ringtone';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const ALARM_FREQUENCY_HZ = 880;

function AlarmsScreen({ watch }: WatchProps): ReactNode {
  const alarms = useStore(watch.settings.store).alarms.filter((alarm) => alarm.enabled);
  if (alarms.length === 0) return <p className="muted">No alarms. Your family sets them in the app.</p>;
  return (
    <ul className="settings-list">
      {alarms.map(({ id, time, label, days }) => (
        <li key={id}>
          <div className="row">
            <h2>{time}</h2>
            {label}
          </div>
          <p className="muted">{days.map((weekday) => WEEKDAY_NAMES[weekday]).join(' ')}</p>
        </li>
      ))}
    </ul>
  );
}

function RingingAlarm({ alarm, onStop }: { alarm: Alarm; onStop: () => void }): ReactNode {
  useRingtone(ALARM_FREQUENCY_HZ);
  return (
    <div className="overlay centered" role="alert">
      <AlarmClock size={36} color="var(--warning)" />
      <div>
        <time className="clock">{alarm.time}</time>
        <h2>{alarm.label || 'Alarm'}</h2>
      </div>
      <button onClick={onStop}>Stop alarm</button>
    </div>
  );
}

function AlarmOverlay({ watch }: WatchProps): ReactNode {
  const { alarmClock } = watch.settings;
  const { ringing } = useStore(alarmClock.store);
  return ringing && <RingingAlarm alarm={ringing.alarm} onStop={() => alarmClock.stopRinging()} />;
}

export const alarmsFeature: FaceFeature = {
  name: 'alarms',
  menuItem: { label: 'Alarms', Icon: AlarmClock, Screen: AlarmsScreen },
  Overlay: AlarmOverlay,
};
