import { isRequestError } from '../api/errors';
import { saveUnsentLocale, sendUnsentLocale } from '../runtime/unsentLocale';
import { useErrorHandler } from './useErrorHandler';
import { useRuntime } from './useRuntime';
import { useWorkspace } from './useWorkspace';

/** Returns `changeLanguage(locale)`. A failed request is not an error, because the next sync repeats it. */
export function useLanguageChange() {
    const { setLanguage } = useRuntime();
    const workspace = useWorkspace();
    const handleError = useErrorHandler();

    return async function changeLanguage(locale) {
        try {
            await setLanguage(locale);
            if (workspace) {
                await saveUnsentLocale(workspace.records, locale);
                await sendUnsentLocale(workspace);
            }
        } catch (error) {
            if (!isRequestError(error)) {
                handleError(error);
            }
        }
    };
}
