import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LEAD_CARD_OVERLAP } from '../../components/Header';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useRuntime';
import { FileAuthorRow } from './FileAuthorRow';
import { FileHeader, useCanEditFile } from './FileHeader';
import { FileSyncStatus } from './FileSyncStatus';

export function NoteViewer({ fileItem }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { sharing } = useServices();
    const canEdit = useCanEditFile(fileItem);
    const share = useAction(() => sharing.shareText(`${fileItem.name}\n\n${fileItem.noteText}`));
    const openEditor = () =>
        navigation.navigate('NoteEditor', { projectId: fileItem.projectId, fileItemId: fileItem.id });

    return (
        <Screen>
            <FileHeader fileItem={fileItem} title={t('files.kinds.note')} overlap={LEAD_CARD_OVERLAP} />
            <ScrollContent overlapsHeader>
                <Card lead>
                    <AppText variant="heading" role="heading">
                        {fileItem.name}
                    </AppText>
                    <AppText selectable style={styles.text}>
                        {fileItem.noteText}
                    </AppText>
                </Card>
                <FileSyncStatus fileItem={fileItem} />
                <RowGroup>
                    <FileAuthorRow fileItem={fileItem} />
                </RowGroup>
            </ScrollContent>
            <BottomBar>
                <Button variant="secondary" icon="share" label={t('common.share')} onPress={() => share.run()} />
                {canEdit && <Button icon="edit-2" label={t('common.edit')} onPress={openEditor} />}
            </BottomBar>
        </Screen>
    );
}

const styles = StyleSheet.create({
    text: { fontSize: 15, lineHeight: 24 },
});
