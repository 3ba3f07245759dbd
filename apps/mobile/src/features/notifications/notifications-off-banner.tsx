import type { ReactNode } from 'react';
import { Banner } from '../../design/banner';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectNotificationReadiness } from './notifications.slice';
import { resolveNotificationProblem } from './notifications.thunks';
import { isProblem, PROBLEM_DESCRIPTIONS } from './readiness-descriptions';

/** Warns while an SOS would not sound on this phone. */
export function NotificationsOffBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const readiness = useAppSelector(selectNotificationReadiness);
  if (!isProblem(readiness)) return null;

  const { icon, tone, summary, actionLabel } = PROBLEM_DESCRIPTIONS[readiness];
  return (
    <Banner
      tone={tone}
      icon={icon}
      message={summary}
      action={{ label: actionLabel, onPress: () => void dispatch(resolveNotificationProblem(readiness)) }}
    />
  );
}
