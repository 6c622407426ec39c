import { randomUUID } from 'node:crypto';
import { createDataUri } from '../support/testMedia';

const LABEL_PREFIX = 'Step ';

/** The phone has nothing that the step could act on, so the step is skipped. */
export class NoCandidateError extends Error {}

/** A label is a text that only one step writes, so it identifies that step's effect on the server. */
export function isLabel(value) {
    return typeof value === 'string' && value.startsWith(LABEL_PREFIX);
}

/** What an action works with. All of its choices come from `step.choices`. */
export function createStepContext(simulation, step, { workspace, hooks }) {
    const { records, unsentMedia, serverClock, profileStore } = workspace;
    const label = LABEL_PREFIX + step.number;
    let choiceCount = 0;

    function choose(candidates) {
        if (candidates.length === 0) {
            throw new NoCandidateError();
        }
        return candidates[step.choices[choiceCount++ % step.choices.length] % candidates.length];
    }

    // Ids are random, so the records are ordered by their arrival on the phone.
    async function chooseRecord(collection, isCandidate = () => true) {
        const clausesSql =
            'JOIN stored_records USING (collection, id) WHERE collection = ? ORDER BY stored_records.rowid';
        const projects = await records.selectRecords(clausesSql, ['projects']);
        const findProject = ({ projectId }) => projects.find(({ id }) => id === projectId);
        const candidates = await records.selectRecords(clausesSql, [collection]);
        return choose(candidates.filter((record) => isCandidate(record, findProject(record))));
    }

    // Decoders ignore the bytes after the end of a JPEG. They make each file unique.
    function importFile(extension) {
        const bytes = Buffer.concat([simulation.jpeg, Buffer.from(randomUUID())]);
        return unsentMedia.importFile(createDataUri(extension === 'jpg' ? bytes : label), extension);
    }

    /** Returns the value of a photo field. */
    async function takePhoto() {
        const file = await importFile('jpg');
        return { ...file, id: randomUUID(), capturedAt: serverClock.getTimestamp(), annotations: [] };
    }

    const phone = simulation.phones[step.phoneIndex];
    const { user } = profileStore.getState();
    return { simulation, phone, workspace, hooks, user, label, choose, chooseRecord, importFile, takePhoto };
}
