import { Platform } from 'react-native';
import { defineBackgroundTask } from './background-task';

const IS_ANDROID = Platform.OS === 'android';

function createAdapter() {
  const taskManager = { defineTask: jest.fn() };
  const scheduler = { registerTaskAsync: jest.fn(), unregisterTaskAsync: jest.fn() };
  const run = jest.fn();
  return { task: defineBackgroundTask(taskManager, scheduler, { name: 'upload', run }), taskManager, scheduler, run };
}

test('only Android defines the task, before it is scheduled', () => {
  const { taskManager, run } = createAdapter();

  expect(taskManager.defineTask.mock.calls).toEqual(IS_ANDROID ? [['upload', run]] : []);
});

test('only Android schedules the task, at an interval of 15 minutes', async () => {
  const { task, scheduler } = createAdapter();

  await task.schedule();

  expect(scheduler.registerTaskAsync.mock.calls).toEqual(IS_ANDROID ? [['upload', { minimumInterval: 15 }]] : []);
});

test('only Android unregisters a cancelled task', async () => {
  const { task, scheduler } = createAdapter();

  await task.cancel();

  expect(scheduler.unregisterTaskAsync.mock.calls).toEqual(IS_ANDROID ? [['upload']] : []);
});
