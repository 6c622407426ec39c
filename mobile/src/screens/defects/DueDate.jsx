import { countDaysBetween } from '@chalkline/domain/dates';
import { isDefectOverdue } from '@chalkline/domain/defects';
import { useTranslation } from 'react-i18next';
import { IconText } from '../../components/IconText';
import { colors } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

export function DueDate({ defect, ...textProps }) {
    const { t } = useTranslation();
    const { getToday, formatDate } = useFormatters();
    const today = getToday();

    if (isDefectOverdue(defect, today)) {
        return (
            <IconText icon="calendar" {...textProps} color={colors.danger} iconColor={colors.danger}>
                {t('defects.due.overdue', { count: countDaysBetween(defect.dueDate, today) })}
            </IconText>
        );
    }
    if (!defect.dueDate) {
        return (
            <IconText icon="calendar" {...textProps}>
                {t('defects.due.none')}
            </IconText>
        );
    }
    return (
        <IconText icon="calendar" {...textProps}>
            {defect.dueDate === today
                ? t('defects.due.today')
                : t('defects.due.on', { date: formatDate(defect.dueDate) })}
        </IconText>
    );
}
