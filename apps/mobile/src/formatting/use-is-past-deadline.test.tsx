import { MINUTE_MS } from '@family-safety/contract/time';
import { renderHook } from '@testing-library/react-native';
import { advanceTime } from '../../test/advance-time';
import { createFakeMonitor } from '../../test/fake-monitor';
import { PlatformServicesContext } from '../platform/platform-services';
import { useIsPastDeadline } from './use-is-past-deadline';

const DEADLINE_MS = 10 * MINUTE_MS;

function renderDeadline() {
  jest.useFakeTimers({ now: 0 });
  const services = { foregroundMonitor: createFakeMonitor() };
  const { result } = renderHook(() => useIsPastDeadline(DEADLINE_MS), {
    wrapper: ({ children }) => <PlatformServicesContext value={services}>{children}</PlatformServicesContext>,
  });
  return { result, ...services };
}

test.each([
  [DEADLINE_MS - MINUTE_MS, false],
  [DEADLINE_MS, true],
])('after %i ms, the result is %s', async (elapsedMs, expectedResult) => {
  const { result } = renderDeadline();

  await advanceTime(elapsedMs);

  expect(result.current).toBe(expectedResult);
});

test('a deadline that passed while the phone slept is reached on return to the foreground', async () => {
  const { result, foregroundMonitor } = renderDeadline();
  await foregroundMonitor.setValue(false);

  jest.setSystemTime(DEADLINE_MS);
  await foregroundMonitor.setValue(true);

  expect(result.current).toBe(true);
});
