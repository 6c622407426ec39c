import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { backgroundTask } from '../../src/services/backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
    ...jest.requireActual('expo-background-task'),
    registerTaskAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('defines the task synchronously, as a headless launch requires', () => {
    backgroundTask.register(jest.fn());

    expect(defineTask).toHaveBeenCalledTimes(1);
});

test('schedules the defined task at an interval of 15 minutes', async () => {
    await backgroundTask.register(jest.fn());

    const [taskName] = defineTask.mock.lastCall;
    expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('reports success only after the sync has finished', async () => {
    const events = [];
    await backgroundTask.register(async () => {
        await new Promise(setImmediate);
        events.push('finished');
    });
    const [, executeTask] = defineTask.mock.lastCall;

    events.push(await executeTask());

    expect(events).toEqual(['finished', BackgroundTaskResult.Success]);
});
