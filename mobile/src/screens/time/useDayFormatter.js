import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { DATE_LOCALES } from '../../i18n/formatters';

/** Returns `formatDay(isoDate, patternName)` for the patterns under `time.formats`. It never adds the year. */
export function useDayFormatter() {
    const { t, i18n } = useTranslation();
    return (isoDate, patternName) =>
        format(parseISO(isoDate), t(`time.formats.${patternName}`), { locale: DATE_LOCALES[i18n.language] });
}
