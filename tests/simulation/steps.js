import { array, constantFrom, nat, record, toStringMethod } from 'fast-check';
import { accessActions } from './actions/access';
import { chatActions } from './actions/chat';
import { defectActions } from './actions/defects';
import { deviceActions } from './actions/device';
import { fileActions } from './actions/files';
import { formActions } from './actions/forms';
import { networkActions } from './actions/network';
import { projectActions } from './actions/projects';
import { syncActions } from './actions/sync';
import { timeActions } from './actions/time';
import { expectOnlyVisibleMedia } from './invariants/phones';
import { createStepContext, NoCandidateError } from './stepContext';

const STEP_COUNT = 60;
const PHONE_COUNT = 4;
const CHOICE_COUNT = 5;

const actions = {
    ...accessActions,
    ...chatActions,
    ...defectActions,
    ...deviceActions,
    ...fileActions,
    ...formActions,
    ...networkActions,
    ...projectActions,
    ...syncActions,
    ...timeActions,
};

// Every other action has the weight 1.
const WEIGHTS = {
    changeMembership: 4,
    createDefect: 2,
    disturbRequest: 4,
    dropOutboxResponse: 3,
    editDefect: 3,
    editFileItem: 2,
    recordTime: 6,
    requestTime: 2,
    reviewRecord: 3,
    scheduleCrash: 6,
    sendMessage: 3,
    setAppState: 2,
    setDefectStatus: 2,
    setNetworkState: 3,
    shiftClock: 2,
    submitForm: 2,
};

const actionNames = Object.keys(actions).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name));

const stepArbitrary = record({
    actionName: constantFrom(...actionNames),
    phoneIndex: nat(PHONE_COUNT - 1),
    choices: array(nat(59), { minLength: CHOICE_COUNT, maxLength: CHOICE_COUNT }),
    // Otherwise the phone's requests overlap the following steps.
    waitsUntilIdle: constantFrom(true, false, false),
});

function numberStep(step, index) {
    const { actionName, phoneIndex, choices, waitsUntilIdle } = step;
    const number = index + 1;
    const text = `\n${number}. phone ${phoneIndex}: ${actionName}(${choices})${waitsUntilIdle ? ' and wait' : ''}`;
    return { ...step, number, [toStringMethod]: () => text };
}

export const stepsArbitrary = array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }).map((steps) =>
    steps.map(numberStep),
);

export async function runStep(simulation, step) {
    const phone = simulation.phones[step.phoneIndex];
    try {
        await phone.runInApp((app) => actions[step.actionName](createStepContext(simulation, step, app)));
        if (step.waitsUntilIdle) {
            await phone.runInApp(async () => {
                await phone.device.waitUntilIdle();
                await expectOnlyVisibleMedia(phone);
            });
        }
    } catch (error) {
        if (!(error instanceof NoCandidateError)) {
            throw new Error(`Step ${step.number} failed: ${error.stack}`);
        }
    }
}
