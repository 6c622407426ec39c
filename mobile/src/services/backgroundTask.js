import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'chalkline-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask = {
    /** Call while the entry module loads: the system starts the task without mounting any component. */
    async register(runTask) {
        defineTask(TASK_NAME, async () => {
            await runTask();
            return BackgroundTaskResult.Success;
        });
        await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
    },
};
