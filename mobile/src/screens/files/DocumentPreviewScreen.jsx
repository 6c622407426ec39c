import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { colors } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useRuntime';

/** Shows the downloaded `params.file` (`{ path, name, mimeType }`) from its `params.uri`. */
export function DocumentPreviewScreen({ route }) {
    const { file, uri } = route.params;
    const { t } = useTranslation();
    const { fileViewer, sharing } = useServices();
    const share = useAction(() => sharing.shareFile(file));
    const shareProps = { icon: 'share', label: t('common.share'), onPress: () => share.run() };

    function renderError() {
        return (
            <View style={[StyleSheet.absoluteFill, styles.error]}>
                <EmptyState
                    icon="file"
                    title={t('files.document.previewFailed')}
                    message={t('files.document.previewFailedHint')}
                    action={shareProps}
                />
            </View>
        );
    }

    return (
        <Screen>
            <Header leading="close" title={file.name} actions={<IconButton {...shareProps} />} />
            <View style={styles.document}>
                <fileViewer.DocumentView uri={uri} renderError={renderError} />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    document: { flex: 1 },
    error: { backgroundColor: colors.page },
});
