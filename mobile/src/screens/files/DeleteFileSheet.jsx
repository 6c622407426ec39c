import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useIsUsedByDefect } from '../../hooks/useFileItems';
import { useFileItemWrites } from '../../hooks/useFileItemWrites';
import { showSuccess } from '../../utils/feedback';

/** Deletes the file and leaves its viewer. */
export function DeleteFileSheet({ fileItem, onClose }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { deleteFileItem } = useFileItemWrites();
    const { data: isUsedByDefect, isPending } = useIsUsedByDefect(fileItem);
    const deleteFile = useAction(async () => {
        await deleteFileItem(fileItem.id);
        showSuccess(t('files.delete.done'));
        onClose();
        navigation.goBack();
    });

    if (isPending) {
        return null;
    }
    if (isUsedByDefect) {
        return (
            <Sheet title={t('files.delete.blockedTitle')} onClose={onClose}>
                <AppText secondary>{t('errors.codes.file_in_use')}</AppText>
            </Sheet>
        );
    }
    return (
        <ConfirmSheet
            destructive
            title={t('files.delete.title')}
            message={t('files.delete.message', { name: fileItem.name })}
            confirmLabel={t('common.delete')}
            isBusy={deleteFile.isPending}
            onConfirm={deleteFile.run}
            onClose={onClose}
        />
    );
}
