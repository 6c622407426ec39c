import { hasFields } from '@chalkline/domain/changes';
import { ABSENCE_TYPES } from '@chalkline/domain/timeRequests';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { CheckboxField } from '../../components/form/CheckboxField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { spacing } from '../../constants/theme';
import { useRequestPreview } from '../../hooks/useTimeRequests';
import { MAX_ABSENCE_DAYS } from './absenceDates';
import { AbsenceDaysField } from './AbsenceDaysField';
import { BreakFields } from './BreakFields';
import { EntryField } from './EntryField';
import { OverlapWarning } from './OverlapWarning';
import { buildPayloads, findCorrectedEntry, findFormErrors } from './requestFormValues';
import { RequestTimes } from './RequestTimes';
import { TimeRangeFields } from './TimeRangeFields';

function ProjectField({ control, values: { type, projectId }, projects }) {
    const { t } = useTranslation();
    const isFormerProject = projectId !== null && !projects.some(({ id }) => id === projectId);
    const options = [
        isFormerProject && { value: projectId, label: t('time.formerProject') },
        type === 'absence' && { value: null, label: t('timeRequests.noProject') },
        ...projects.map(({ id, name }) => ({ value: id, label: name })),
    ].filter(Boolean);
    const emptyHint = options.length === 0 && t('timeRequests.form.noProjects');
    return (
        <SelectField
            control={control}
            name="projectId"
            icon="layers"
            label={t('timeRequests.form.project')}
            placeholder={t('timeRequests.form.chooseProject')}
            hint={type === 'absence' ? t('timeRequests.form.absenceProjectHint') : emptyHint}
            messages={{ required: t('timeRequests.form.projectRequired') }}
            options={options}
        />
    );
}

function AbsenceFields({ control, values }) {
    const { t } = useTranslation();
    return (
        <>
            <ChoiceField
                control={control}
                name="absenceType"
                label={t('timeRequests.form.absenceType')}
                options={ABSENCE_TYPES.map((value) => ({ value, label: t(`time.absenceTypes.${value}`) }))}
            />
            <DateField control={control} name="date" label={t('timeRequests.form.firstDate')} />
            <DateField
                optional
                control={control}
                name="lastDate"
                label={t('timeRequests.form.lastDate')}
                hint={!values.lastDate && t('timeRequests.form.lastDateHint')}
                messages={{ too_many: t('timeRequests.form.tooManyDays', { maxDays: MAX_ABSENCE_DAYS }) }}
            />
            <AbsenceDaysField control={control} values={values} />
        </>
    );
}

function TimeFields({ control, values }) {
    const { t } = useTranslation();
    return (
        <>
            <TimeRangeFields
                control={control}
                start={{ name: 'startTime', label: t('timeRequests.form.start') }}
                end={{ name: 'endTime', label: t('timeRequests.form.end') }}
                isEndEmpty={values.endTime === null}
            />
            <CheckboxField control={control} name="endsNextDay" label={t('timeRequests.form.endsNextDay')} />
        </>
    );
}

function RequestPreview({ payloads }) {
    const { data: group } = useRequestPreview(payloads);
    return (
        group && (
            <Card style={styles.preview}>
                {group.overlappingEntry && <OverlapWarning entry={group.overlappingEntry} />}
                <RequestTimes group={group} />
            </Card>
        )
    );
}

export function RequestFields({ control, values, context, onSelectEntry }) {
    const { t } = useTranslation();
    const { entries, projects, timeZone } = context;
    const { type } = values;
    const entry = findCorrectedEntry(values, entries);
    const showsWorkDate = type === 'missing' || Boolean(entry);
    return (
        <>
            {type === 'correction' && (
                <EntryField control={control} entries={entries} selectedEntry={entry} onSelect={onSelectEntry} />
            )}
            {type === 'missing' && <ProjectField control={control} values={values} projects={projects} />}
            {showsWorkDate && <DateField control={control} name="date" label={t('timeRequests.form.date')} />}
            {type === 'absence' && <AbsenceFields control={control} values={values} />}
            {(showsWorkDate || type === 'absence') && <TimeFields control={control} values={values} />}
            {type === 'missing' && <BreakFields control={control} values={values} timeZone={timeZone} />}
            {!hasFields(findFormErrors(values, context)) && (
                <RequestPreview payloads={buildPayloads(values, timeZone)} />
            )}
            {type === 'absence' && <ProjectField control={control} values={values} projects={projects} />}
            <TextField
                multiline
                control={control}
                name="reason"
                label={t('timeRequests.form.reason')}
                placeholder={t(`timeRequests.form.reasonPlaceholders.${type}`)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    preview: { padding: spacing.md },
});
