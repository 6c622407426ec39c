import { createRequiredTextSchema } from '@chalkline/domain/validation';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { Button } from '../../Button';
import { TextField } from '../../form/TextField';
import { Sheet } from '../../Sheet';

// The text is one line, and a longer one would shrink until it is unreadable.
const MAX_LABEL_LENGTH = 50;
const labelSchema = z.object({ text: createRequiredTextSchema(MAX_LABEL_LENGTH) });

export function MarkupTextSheet({ onSubmit, onClose }) {
    const { t } = useTranslation();
    const { control, handleSubmit } = useSchemaForm(labelSchema, { text: '' });
    const submitText = handleSubmit(({ text }) => onSubmit(text));
    const title = t('photos.markup.textTitle');
    return (
        <Sheet title={title} onClose={onClose}>
            <TextField
                control={control}
                name="text"
                aria-label={title}
                autoFocus
                maxLength={MAX_LABEL_LENGTH}
                returnKeyType="done"
                onSubmitEditing={() => submitText()}
            />
            <Button label={t('photos.markup.addText')} onPress={() => submitText()} />
        </Sheet>
    );
}
