import { createRequiredTextSchema } from '@chalkline/domain/validation';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAction } from '../hooks/useAction';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { ConfirmSheet } from './ConfirmSheet';
import { TextField } from './form/TextField';

export function RenameSheet({ title, name, maxLength, onSave, onClose, ...fieldProps }) {
    const { t } = useTranslation();
    const { control, handleSubmit } = useSchemaForm(z.object({ name: createRequiredTextSchema(maxLength) }), { name });
    const save = useAction(
        handleSubmit(async (values) => {
            await onSave(values.name);
            onClose();
        }),
    );

    return (
        <ConfirmSheet
            title={title}
            confirmLabel={t('common.save')}
            isBusy={save.isPending}
            onConfirm={save.run}
            onClose={onClose}
        >
            <TextField
                control={control}
                name="name"
                returnKeyType="done"
                onSubmitEditing={() => save.run()}
                {...fieldProps}
            />
        </ConfirmSheet>
    );
}
