import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters } from '../i18n/formatters';
import { useOrganization, useWorkspace } from './useWorkspace';

export function useFormatters() {
    const { t, i18n } = useTranslation();
    const { timeZone } = useOrganization();
    const { serverClock } = useWorkspace();
    return useMemo(
        () => createFormatters({ t, language: i18n.language, timeZone, getNow: serverClock.now }),
        [t, i18n.language, timeZone, serverClock],
    );
}
