import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { colors, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import { useSyncState, useWorkspace } from '../../hooks/useWorkspace';
import { describeError } from '../../i18n/errorText';

function useChangeTitle({ mainItem: { collection = 'unknown', docId } }) {
    const { t } = useTranslation();
    const { data: record } = useRecord(collection, docId);
    const name = record?.title ?? record?.name ?? record?.text;
    const kind = t(`sync.collections.${collection}`);
    return name ? t('sync.namedChange', { kind, name }) : kind;
}

export function WaitingChangeRow({ change }) {
    const { t } = useTranslation();
    const { formatDateTime } = useFormatters();
    const title = useChangeTitle(change);
    const localKeys = change.items.filter((item) => item.op === 'upload').map((item) => item.docId);
    const upload = useSyncState(({ activeUpload }) =>
        localKeys.includes(activeUpload?.localKey) ? activeUpload : null,
    );

    if (!upload) {
        return (
            <ListRow
                icon="upload-cloud"
                title={title}
                subtitle={formatDateTime(change.mainItem.updatedAt)}
                trailing={<Icon name="clock" />}
            />
        );
    }
    const progressText = t('sync.sendingFile', {
        position: localKeys.indexOf(upload.localKey) + 1,
        total: localKeys.length,
    });
    return (
        <ListRow icon="upload-cloud" title={title} subtitle={progressText}>
            <ProgressBar fraction={upload.fraction} label={progressText} color={colors.action} />
        </ListRow>
    );
}

export function FailedChangeCard({ change }) {
    const { t } = useTranslation();
    const { retryChanges, discardChange } = useWorkspace();
    const title = useChangeTitle(change);
    const [isConfirming, setIsConfirming] = useState(false);
    const retry = useAction(() => retryChanges([change]));
    const discard = useAction(() => discardChange(change));
    return (
        <Card style={styles.card}>
            <ListRow icon="alert-circle" tone="red" title={title} subtitle={describeError(t, change.error)} />
            <ButtonRow>
                <Button variant="danger" label={t('common.discard')} onPress={() => setIsConfirming(true)} />
                <Button variant="secondary" label={t('common.retry')} onPress={retry.run} />
            </ButtonRow>
            {isConfirming && (
                <ConfirmSheet
                    destructive
                    title={t('sync.discard.title')}
                    message={t('sync.discard.message')}
                    confirmLabel={t('sync.discard.confirm')}
                    onConfirm={discard.run}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 2, padding: spacing.md, paddingTop: 2 },
});
