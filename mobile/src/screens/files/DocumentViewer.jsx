import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LEAD_CARD_OVERLAP } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { spacing } from '../../constants/theme';
import { useDocument, useIsAvailableOffline } from '../../hooks/useDocument';
import { useFormatters } from '../../hooks/useFormatters';
import { useSyncState } from '../../hooks/useWorkspace';
import { joinDetails } from '../../utils/text';
import { FileAuthorRow } from './FileAuthorRow';
import { FileHeader } from './FileHeader';
import { getFileStyle } from './fileStyles';
import { FileSyncStatus } from './FileSyncStatus';
import { TransferProgress } from './TransferProgress';

function AvailabilityRow({ isAvailableOffline }) {
    const { t } = useTranslation();
    const isOnline = useSyncState((state) => state.isOnline);
    if (isAvailableOffline) {
        return (
            <ListRow
                icon="check-circle"
                tone="green"
                title={t('files.document.availableOffline')}
                subtitle={t('files.document.availableOfflineHint')}
            />
        );
    }
    const title = t('files.document.notDownloaded');
    return isOnline ? (
        <ListRow icon="download-cloud" title={title} subtitle={t('files.document.notDownloadedHint')} />
    ) : (
        <ListRow icon="cloud-off" tone="amber" title={title} subtitle={t('files.document.needsConnection')} />
    );
}

export function DocumentViewer({ fileItem }) {
    const { t } = useTranslation();
    const { formatFileSize } = useFormatters();
    const { open, share, progress } = useDocument(fileItem);
    const { data: isAvailableOffline, isPending } = useIsAvailableOffline(fileItem.storageKey);
    const { icon, tone, typeName } = getFileStyle(t, fileItem);
    const isDownloading = progress !== null && !isAvailableOffline;

    return (
        <Screen>
            <FileHeader fileItem={fileItem} title={t('files.kinds.document')} overlap={LEAD_CARD_OVERLAP} />
            <ScrollContent overlapsHeader>
                <Card lead onPress={open} style={styles.summary}>
                    <IconTile icon={icon} tone={tone} size={88} />
                    <View style={styles.text}>
                        <AppText variant="heading" centered>
                            {fileItem.name}
                        </AppText>
                        <AppText secondary centered>
                            {joinDetails([typeName, formatFileSize(fileItem.sizeBytes)])}
                        </AppText>
                    </View>
                    {isDownloading && <TransferProgress isDownload fraction={progress} />}
                </Card>
                <FileSyncStatus fileItem={fileItem} />
                <RowGroup>
                    <FileAuthorRow fileItem={fileItem} />
                    {!isPending && <AvailabilityRow isAvailableOffline={isAvailableOffline} />}
                </RowGroup>
            </ScrollContent>
            <BottomBar>
                <Button
                    variant="secondary"
                    icon="share"
                    label={t('common.share')}
                    disabled={isDownloading}
                    onPress={share}
                />
                <Button icon="external-link" label={t('files.document.open')} isBusy={isDownloading} onPress={open} />
            </BottomBar>
        </Screen>
    );
}

const styles = StyleSheet.create({
    summary: { alignItems: 'center', paddingVertical: spacing.xxl },
    text: { alignSelf: 'stretch', gap: 2 },
});
