import { canDeleteMessage } from '@chalkline/domain/permissions/messages';
import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { MenuSheet } from '../../components/MenuSheet';
import { spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useMessageWrites } from '../../hooks/useMessageWrites';
import { useUserLookup } from '../../hooks/useUsers';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { showSuccess } from '../../utils/feedback';
import { joinDetails } from '../../utils/text';

function DeleteMessageSheet({ message, onClose }) {
    const { t } = useTranslation();
    const { deleteMessage } = useMessageWrites();
    const isUnsent = Boolean(message.syncState);
    const confirm = useAction(async () => {
        await deleteMessage(message);
        onClose();
    });
    return (
        <ConfirmSheet
            destructive
            title={isUnsent ? t('chat.discardTitle') : t('chat.delete.title')}
            message={isUnsent ? t('sync.discard.message') : t('chat.delete.message')}
            confirmLabel={isUnsent ? t('common.discard') : t('common.delete')}
            isBusy={confirm.isPending}
            onConfirm={confirm.run}
            onClose={onClose}
        />
    );
}

/** The sheets of a message. `selection` is null, or `{ message, sheet }` with a `sheet` of 'menu' or 'delete'. */
export function MessageActions({ selection, onSelect }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const user = useCurrentUser();
    const getUser = useUserLookup();
    const { formatDateTime } = useFormatters();
    const { copyPhoto, savePhotoToProject } = useMessageWrites();
    const { message, sheet } = selection ?? {};
    const closeSheet = () => onSelect(null);

    const copyText = useAction(async () => {
        await setStringAsync(message.text);
        showSuccess(t('chat.menu.copied'));
    });

    const createDefect = useAction(async () => {
        const photos = [await copyPhoto(message)];
        // A long download must not interrupt a user who has moved on.
        if (navigation.isFocused()) {
            navigation.navigate('NewDefect', { projectId: message.projectId, photos });
        }
    });

    const saveToFiles = useAction(async () => {
        await savePhotoToProject(message);
        showSuccess(t('chat.menu.savedToFiles'));
    });

    function listOptions() {
        const isProjectPhoto = Boolean(message.projectId) && message.attachment?.kind === 'photo';
        return [
            isProjectPhoto && {
                icon: 'alert-triangle',
                tone: 'orange',
                title: t('chat.menu.createDefect'),
                onPress: createDefect.run,
            },
            isProjectPhoto && { icon: 'folder-plus', title: t('chat.menu.saveToFiles'), onPress: saveToFiles.run },
            message.text !== '' && { icon: 'copy', title: t('chat.menu.copy'), onPress: copyText.run },
            canDeleteMessage(user, message) && {
                icon: 'trash-2',
                tone: 'red',
                title: message.syncState ? t('common.discard') : t('common.delete'),
                onPress: () => onSelect({ message, sheet: 'delete' }),
            },
        ];
    }

    return (
        <>
            {(createDefect.isPending || saveToFiles.isPending) && (
                <View style={styles.notice}>
                    <Banner tone="blue" icon="download" message={t('chat.menu.loadingPhoto')} />
                </View>
            )}
            {sheet === 'menu' && (
                <MenuSheet title={getUser(message.senderId).displayName} options={listOptions()} onClose={closeSheet}>
                    <AppText secondary numberOfLines={2}>
                        {joinDetails([formatDateTime(message.sentAt), message.text])}
                    </AppText>
                </MenuSheet>
            )}
            {sheet === 'delete' && <DeleteMessageSheet message={message} onClose={closeSheet} />}
        </>
    );
}

const styles = StyleSheet.create({
    notice: { position: 'absolute', top: spacing.md, left: spacing.gutter, right: spacing.gutter },
});
