import { splitFileName } from '@chalkline/domain/fileItems';
import { MAX_FILE_NAME_LENGTH } from '@chalkline/domain/limits';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RenameSheet } from '../../components/RenameSheet';
import { useFileItemWrites } from '../../hooks/useFileItemWrites';

/** The extension is not editable, because other apps choose their viewer by it. */
export function RenameFileSheet({ fileItem, onClose }) {
    const { t } = useTranslation();
    const { updateFileItem } = useFileItemWrites();
    const stem = fileItem.kind === 'note' ? fileItem.name : splitFileName(fileItem.name).stem;
    const suffix = fileItem.name.slice(stem.length);
    return (
        <RenameSheet
            title={t('files.rename.action')}
            label={t('files.rename.name')}
            name={stem}
            maxLength={MAX_FILE_NAME_LENGTH - suffix.length}
            trailing={<AppText secondary>{suffix}</AppText>}
            onSave={(newStem) => updateFileItem(fileItem.id, fileItem, { name: newStem + suffix })}
            onClose={onClose}
        />
    );
}
