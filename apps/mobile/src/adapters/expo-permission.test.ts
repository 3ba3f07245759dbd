import { createExpoPermission } from './expo-permission';

test.each([
  [{ granted: true, canAskAgain: false }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the response %j is converted to "%s"', async (response, expectedState) => {
  const permission = createExpoPermission(async () => response, jest.fn());

  expect(await permission.getState()).toBe(expectedState);
});

test('request returns the state after the prompt', async () => {
  const permission = createExpoPermission(
    async () => ({ granted: false, canAskAgain: true }),
    async () => ({ granted: true, canAskAgain: true }),
  );

  expect(await permission.request()).toBe('granted');
});
