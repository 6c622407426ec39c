import { countDaysBetween, getLocalDate } from '@chalkline/domain/dates';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useProject } from '../../hooks/useProjects';
import { useOrganization } from '../../hooks/useWorkspace';

/** Returns the entry's `title` (its project or kind of absence), `timeText`, and the `date` that it counts on. */
export function useEntryTexts({ kind, absenceType, projectId, clockIn, clockOut, refusal }) {
    const { t } = useTranslation();
    const { timeZone } = useOrganization();
    const { formatTime, formatTimeRange } = useFormatters();
    const { data: project } = useProject(projectId);
    const date = getLocalDate(clockIn, timeZone);

    function formatTimes() {
        if (clockOut === null) {
            return refusal ? formatTime(clockIn) : t('time.since', { time: formatTime(clockIn) });
        }
        const range = formatTimeRange(clockIn, clockOut);
        const dayCount = countDaysBetween(date, getLocalDate(clockOut, timeZone));
        return dayCount > 0 ? `${range} (+${dayCount})` : range;
    }

    // A user keeps their entries after they leave a project.
    const projectName = project === null ? t('time.formerProject') : (project?.name ?? '');
    const title = kind === 'absence' ? t(`time.absenceTypes.${absenceType}`) : projectName;
    return { title, timeText: formatTimes(), date };
}
