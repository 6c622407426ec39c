import { z } from 'zod';
import { ValidationError } from './errors.js';
import { MAX_FILE_NAME_LENGTH, MAX_TEXT_LENGTH, MAX_VOICE_DURATION_S, MAX_VOICE_LEVEL_COUNT } from './limits.js';
import { createRequiredTextSchema, createTextSchema, idSchema, parseInput, timestampSchema } from './validation.js';

const attachmentFields = { storageKey: idSchema, name: createTextSchema(MAX_FILE_NAME_LENGTH).default('') };

const attachmentSchema = z.discriminatedUnion('kind', [
    z.object({ ...attachmentFields, kind: z.literal('photo') }),
    z.object({
        ...attachmentFields,
        kind: z.literal('document'),
        name: createRequiredTextSchema(MAX_FILE_NAME_LENGTH),
    }),
    z.object({
        ...attachmentFields,
        kind: z.literal('voice'),
        durationS: z.int().min(0).max(MAX_VOICE_DURATION_S),
        // The waveform, as percentages of full loudness.
        levels: z.array(z.int().min(0).max(100)).max(MAX_VOICE_LEVEL_COUNT).default([]),
    }),
]);

const messageSchema = z
    .object({
        channelId: idSchema,
        clientId: idSchema,
        text: createTextSchema(MAX_TEXT_LENGTH).default(''),
        attachment: attachmentSchema.nullable().default(null),
    })
    .refine(({ text, attachment }) => text !== '' || attachment !== null, { path: ['text'], error: 'required' });

export const channelStateUpdateSchema = z.object({ lastReadAt: timestampSchema, muted: z.boolean() }).partial();

export function parseMessage({ docId, payload }) {
    const message = parseInput(messageSchema, payload);
    if (message.clientId !== docId) {
        throw new ValidationError({ clientId: 'invalid' });
    }
    return message;
}

/** Stretches or shrinks a waveform to `count` levels, each the mean of those that it covers. */
export function resampleLevels(levels, count) {
    return Array.from({ length: count }, (_, index) => {
        const start = Math.floor((index * levels.length) / count);
        const end = Math.max(start + 1, Math.floor(((index + 1) * levels.length) / count));
        return Math.round(levels.slice(start, end).reduce((sum, level) => sum + level, 0) / (end - start));
    });
}

/** A channel has the id of its project, or of the organization. Returns null for the organization's channel. */
export function getChannelProjectId(user, channelId) {
    return channelId === user.orgId ? null : channelId;
}
