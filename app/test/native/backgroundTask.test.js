import { afterPromises, nativeModule } from './nativeModule';

const AVAILABLE = 2;
const SUCCESS = 1;

const registered = new Map();
nativeModule('ExpoBackgroundTask', {
  getStatusAsync: async () => AVAILABLE,
  registerTaskAsync: async (name, options) => void registered.set(name, options),
});
const manager = nativeModule('ExpoTaskManager', {
  EVENT_NAME: 'TaskManager.executeTask',
  isTaskRegisteredAsync: async (name) => registered.has(name),
  notifyTaskFinishedAsync: jest.fn(),
});

const { defineBackgroundTask, registerBackgroundTask } = require('../../src/services/device/backgroundTask');

test('the task is asked for every 15 minutes, and ends only when its work has', async () => {
  let finish;
  defineBackgroundTask(() => new Promise((resolve) => (finish = resolve)));
  await registerBackgroundTask();
  // The system keeps this name across updates.
  const taskName = 'check-saved-tickets';
  expect([...registered]).toEqual([[taskName, { minimumInterval: 15 }]]);

  manager.emit(manager.EVENT_NAME, { data: {}, error: null, executionInfo: { eventId: 'run', taskName } });
  await afterPromises();
  expect(manager.notifyTaskFinishedAsync).not.toHaveBeenCalled();
  finish();
  await afterPromises();
  expect(manager.notifyTaskFinishedAsync).toHaveBeenCalledWith(taskName, { eventId: 'run', result: SUCCESS });
});
