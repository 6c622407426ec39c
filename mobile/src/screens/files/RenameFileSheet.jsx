import { splitFileName } from '@chalkline/domain/fileItems';
import { MAX_FILE_NAME_LENGTH } from '@chalkline/domain/limits';
import { createRequiredTextSchema } from '@chalkline/domain/validation';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { TextField } from '../../components/form/TextField';
import { useAction } from '../../hooks/useAction';
import { useFileItemWrites } from '../../hooks/useFileItemWrites';
import { useSchemaForm } from '../../hooks/useSchemaForm';

/** The extension is not editable, because other apps choose their viewer by it. */
export function RenameFileSheet({ fileItem, onClose }) {
    const { t } = useTranslation();
    const { updateFileItem } = useFileItemWrites();
    const stem = fileItem.kind === 'note' ? fileItem.name : splitFileName(fileItem.name).stem;
    const suffix = fileItem.name.slice(stem.length);
    const schema = z.object({ stem: createRequiredTextSchema(MAX_FILE_NAME_LENGTH - suffix.length) });
    const { control, handleSubmit } = useSchemaForm(schema, { stem });
    const save = useAction(
        handleSubmit(async (values) => {
            await updateFileItem(fileItem.id, fileItem, { name: values.stem + suffix });
            onClose();
        }),
    );

    return (
        <ConfirmSheet
            title={t('files.rename.action')}
            confirmLabel={t('common.save')}
            isBusy={save.isPending}
            onConfirm={save.run}
            onClose={onClose}
        >
            <TextField
                control={control}
                name="stem"
                label={t('files.rename.name')}
                trailing={<AppText secondary>{suffix}</AppText>}
                returnKeyType="done"
                onSubmitEditing={() => save.run()}
            />
        </ConfirmSheet>
    );
}
