import { pressControl } from '../../support/app';

export async function openRequestForm(typeLabel) {
    await pressControl('Time', 'tab');
    await pressControl('Request');
    await pressControl(typeLabel, 'tab');
}

/** Opens the date or time field `label`, and presses the picker's `controlNames`. */
export async function pickValue(label, ...controlNames) {
    for (const name of [new RegExp(`^${label}: `), ...controlNames, 'Done']) {
        await pressControl(name);
    }
}
