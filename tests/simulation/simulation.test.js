import { assert, asyncProperty } from 'fast-check';
import { expectEqualToFirstSync, expectOnlyVisibleMedia } from './invariants/phones';
import { expectNoRepeatedEffects } from './invariants/repeatedEffects';
import { expectWritesAppliedOrFailed } from './invariants/writes';
import { closeSimulation, createSimulation, readFirstSyncs, settlePhones } from './simulation';
import { runStep, stepsArbitrary } from './steps';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 15);
const seeds = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

async function runSimulation(steps) {
    const simulation = await createSimulation();
    for (const step of steps) {
        await runStep(simulation, step);
    }
    await settlePhones(simulation);

    const firstSyncs = await readFirstSyncs(simulation);
    await expectWritesAppliedOrFailed(simulation, firstSyncs);
    expectNoRepeatedEffects(simulation, firstSyncs);
    for (const phone of simulation.phones) {
        await expectEqualToFirstSync(phone, firstSyncs.get(phone.user));
        await expectOnlyVisibleMedia(phone);
        expect(phone.device.takeReportedErrors()).toEqual([]);
    }
    await closeSimulation(simulation);
}

test.each(seeds)('loses nothing with seed %i', async (seed) => {
    // No shrinking: requests run concurrently, so a shorter list of steps does not fail reliably.
    const options = { seed, numRuns: 1, unbiased: true, endOnFailure: true, includeErrorInReport: true };
    await assert(asyncProperty(stepsArbitrary, runSimulation), options);
});
