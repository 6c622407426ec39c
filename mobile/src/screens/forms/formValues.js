import { MAX_PHOTO_COUNT } from '@chalkline/domain/limits';
import { clearSignatures, createAnswersSchema, isFilled } from '@chalkline/domain/submissions';
import { z } from 'zod';

const EMPTY_INPUTS = { text: '', number: '', checkbox: false, select: null, date: null, photo: [], signature: null };

// A photo or signature input holds a file, of which a submission keeps the key.
const fileSchema = z.object({ storageKey: z.string() }).transform(({ storageKey }) => storageKey);

/** Parses the form's values into a submission's `{ projectId, values, photoKeys, signatureKey }`. */
export function createFormSchema(fields, projects) {
    return z
        .object({
            projectId: z.string().refine((projectId) => projects.some(({ id }) => id === projectId), 'required'),
            answers: createAnswersSchema(fields, fileSchema),
            photos: z.array(fileSchema).max(MAX_PHOTO_COUNT),
            signature: fileSchema.nullable(),
        })
        .transform(({ projectId, answers, photos, signature }) => ({
            projectId,
            values: answers,
            photoKeys: photos,
            signatureKey: signature,
        }));
}

export function buildEmptyValues(fields, projectId = null) {
    const answers = Object.fromEntries(fields.map(({ key, type }) => [key, EMPTY_INPUTS[type]]));
    return { projectId, answers, photos: [], signature: null };
}

export function countRequiredFields(fields, answers) {
    const requiredFields = fields.filter(({ required }) => required);
    return {
        filledCount: requiredFields.filter(({ key }) => isFilled(answers[key])).length,
        requiredCount: requiredFields.length,
    };
}

function toPhotos(storageKeys) {
    return storageKeys.map((storageKey) => ({ id: storageKey, storageKey }));
}

function canCopyAnswer(submission, { key, type, options }) {
    const answer = submission.values[key];
    const hasSameField = submission.fields.some((field) => field.key === key && field.type === type);
    return hasSameField && isFilled(answer) && (type !== 'select' || options.includes(answer));
}

function toInput(type, answer, formatNumber) {
    if (type === 'number') {
        return formatNumber(answer, { useGrouping: false, maximumSignificantDigits: 15 });
    }
    return type === 'photo' ? toPhotos(answer) : answer;
}

/** Copies what `fields`, those of a possibly newer version, still ask for. Signatures are never copied. */
export function buildCopiedValues(submission, fields, formatNumber) {
    const source = clearSignatures(submission);
    const emptyValues = buildEmptyValues(fields, source.projectId);
    const copiedAnswers = fields
        .filter((field) => canCopyAnswer(source, field))
        .map(({ key, type }) => [key, toInput(type, source.values[key], formatNumber)]);
    return {
        ...emptyValues,
        answers: { ...emptyValues.answers, ...Object.fromEntries(copiedAnswers) },
        photos: toPhotos(source.photoKeys),
    };
}
