import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useWorkspace } from '../../hooks/useWorkspace';
import { describeError } from '../../i18n/errorText';
import { showError } from '../../utils/feedback';

/** The action of a button that syncs. A failure shows its reason. */
export function useSyncNow() {
    const { t } = useTranslation();
    const { sync, syncStore } = useWorkspace();
    return useAction(async () => {
        await sync.syncNow();
        const { lastError } = syncStore.getState();
        if (lastError) {
            showError(describeError(t, lastError));
        }
    });
}
