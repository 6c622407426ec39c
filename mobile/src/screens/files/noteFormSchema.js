import { fileItemUpdateSchemas } from '@chalkline/domain/fileItems';
import { MAX_FILE_NAME_LENGTH } from '@chalkline/domain/limits';
import { createTextSchema, idSchema } from '@chalkline/domain/validation';

const DERIVED_NAME_LENGTH = 60;

function deriveName(noteText) {
    const [firstLine] = noteText.split('\n');
    return [...firstLine].slice(0, DERIVED_NAME_LENGTH).join('').trim();
}

/** `newId` is the id that the note gets if saving has to create it. */
export const noteFormSchema = fileItemUpdateSchemas.note
    .extend({ newId: idSchema, name: createTextSchema(MAX_FILE_NAME_LENGTH) })
    .transform((note) => ({ ...note, name: note.name || deriveName(note.noteText) }));
