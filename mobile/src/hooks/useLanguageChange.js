import { saveUnsentLocale } from '../runtime/unsentLocale';
import { useAction } from './useAction';
import { useRuntime } from './useRuntime';
import { useWorkspace } from './useWorkspace';

/** Returns `changeLanguage(locale)`, which also works offline and signed out. */
export function useLanguageChange() {
    const { setLanguage } = useRuntime();
    const workspace = useWorkspace();
    const languageChange = useAction(async (locale) => {
        await setLanguage(locale);
        if (workspace) {
            await saveUnsentLocale(workspace.records, locale);
            workspace.sync.sendQueuedItems();
        }
    });
    return languageChange.run;
}
