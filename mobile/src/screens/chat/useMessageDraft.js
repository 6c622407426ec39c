import { useRef, useState } from 'react';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { useWorkspace } from '../../hooks/useWorkspace';

const EMPTY_VALUES = { text: '', photos: [], documents: [] };

/** Returns the `{ text, attachment }` of each message in a draft. The text is the caption of the last attachment. */
function listContents({ text, photos, documents }) {
    const attachments = [
        ...photos.map(({ storageKey, mimeType, width, height }) => ({
            kind: 'photo',
            storageKey,
            mimeType,
            width,
            height,
        })),
        ...documents.map((document) => ({ kind: 'document', ...document })),
    ];
    const trimmedText = text.trim();
    if (attachments.length === 0) {
        return trimmedText === '' ? [] : [{ text: trimmedText }];
    }
    return attachments.map((attachment, index) => ({
        attachment,
        text: index === attachments.length - 1 ? trimmedText : '',
    }));
}

/** The composer's `{ text, photos, documents }`, stored on every change. `draft` comes from a DraftGate. */
export function useMessageDraft(draft) {
    const { drafts } = useWorkspace();
    const handleError = useErrorHandler();
    const [values, setValues] = useState(draft.values ?? EMPTY_VALUES);
    const latestValuesRef = useRef(values);

    function applyChanges(changes) {
        latestValuesRef.current = { ...latestValuesRef.current, ...changes };
        setValues(latestValuesRef.current);
    }

    function storeDraft() {
        return listContents(latestValuesRef.current).length > 0
            ? drafts.saveDraft(draft.name, { values: latestValuesRef.current })
            : drafts.removeDraft(draft.name);
    }

    function updateDraft(changes) {
        applyChanges(changes);
        storeDraft().catch(handleError);
    }

    /** Empties the composer at once, so that typing can continue, and fills it again if `sendContents` fails. */
    async function submitDraft(sendContents) {
        const submittedValues = latestValuesRef.current;
        const contents = listContents(submittedValues);
        if (contents.length === 0) {
            return;
        }
        applyChanges(EMPTY_VALUES);
        try {
            await sendContents(contents);
        } catch (error) {
            applyChanges({ ...submittedValues, text: submittedValues.text + latestValuesRef.current.text });
            handleError(error);
        }
        await storeDraft().catch(handleError);
    }

    return { values, hasContent: listContents(values).length > 0, updateDraft, submitDraft };
}
