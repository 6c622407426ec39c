import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isRequestError } from '../api/errors';
import { describeError } from '../i18n/errorText';
import { showError } from '../utils/feedback';
import { useServices } from './useRuntime';

/** Returns a function that tells the user about an error, and reports it if it is unexpected. */
export function useErrorHandler() {
    const { t } = useTranslation();
    const { crashReporter } = useServices();
    return useCallback(
        (error) => {
            if (!isRequestError(error)) {
                crashReporter.reportError(error);
            }
            showError(describeError(t, error));
        },
        [t, crashReporter],
    );
}
