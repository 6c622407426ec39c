import { isRequestError } from '../api/errors';
import { patchProfile } from '../api/profile';
import { useErrorHandler } from './useErrorHandler';
import { useRuntime } from './useRuntime';
import { useWorkspace } from './useWorkspace';

/** Returns `changeLanguage(locale)`. It works offline and signed out, so a failed `PATCH /me` is not an error. */
export function useLanguageChange() {
    const { setLanguage } = useRuntime();
    const workspace = useWorkspace();
    const handleError = useErrorHandler();

    return async function changeLanguage(locale) {
        try {
            await setLanguage(locale);
            if (workspace) {
                await patchProfile(workspace.client, { locale });
            }
        } catch (error) {
            if (!isRequestError(error)) {
                handleError(error);
            }
        }
    };
}
