import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SummaryCard } from '../../components/SummaryCard';
import { useAction } from '../../hooks/useAction';
import { useWorkspace } from '../../hooks/useWorkspace';

/** Replaces the sections of Home while the first pull cannot reach the server. */
export function UnreachableCard() {
    const { t } = useTranslation();
    const retry = useAction(useWorkspace().sync.syncNow);
    return (
        <SummaryCard icon="wifi-off" tone="amber" title={t('errors.offlineTitle')} message={t('home.unreachable')}>
            <Button
                variant="secondary"
                icon="refresh-cw"
                label={t('common.retry')}
                isBusy={retry.isPending}
                onPress={() => retry.run()}
            />
        </SummaryCard>
    );
}
