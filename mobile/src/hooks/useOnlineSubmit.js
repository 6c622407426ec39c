import { useAction } from './useAction';
import { useErrorHandler } from './useErrorHandler';

/** The action that sends `form` straight to the server. The server's field errors appear at their fields. */
export function useOnlineSubmit(form, sendValues) {
    const handleError = useErrorHandler();

    function showFailure(error) {
        const fieldErrors = Object.entries(error.details?.fields ?? {}).filter(([name]) => name in form.getValues());
        if (fieldErrors.length === 0) {
            handleError(error);
        }
        for (const [name, code] of fieldErrors) {
            form.setError(name, { message: code }, { shouldFocus: true });
        }
    }

    return useAction(() => form.handleSubmit(sendValues)(), { onError: showFailure });
}
