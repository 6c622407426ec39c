import { dateSchema } from '@chalkline/domain/validation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ExportSheet } from '../../components/ExportSheet';
import { DateField } from '../../components/form/DateField';
import { FormContent } from '../../components/form/FormContent';
import { SelectField } from '../../components/form/SelectField';
import { Header } from '../../components/Header';
import { IconText } from '../../components/IconText';
import { Screen } from '../../components/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { useProjects } from '../../hooks/useProjects';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUsers } from '../../hooks/useUsers';

const selectionSchema = z
    .looseObject({ from: dateSchema, to: dateSchema })
    .refine(({ from, to }) => from <= to, { path: ['to'], error: 'end_before_start' });

function TimesheetExportSheet({ selection, onClose }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const { from, to, userId, projectId } = selection;
    return (
        <ExportSheet
            title={t('team.timesheet.share')}
            summary={`${formatDate(from, 'dayMonthYear')} – ${formatDate(to, 'dayMonthYear')}`}
            formats={{ csv: t('team.timesheet.csv'), pdf: t('team.timesheet.pdf') }}
            resource="timesheet"
            parameters={{ from, to, userId: userId ?? [], projectId: projectId ?? [] }}
            fileName={`${t('team.timesheet.title')} ${from} ${to}`}
            onClose={onClose}
        />
    );
}

/** The route's `from`, `to` and optional `userId` prefill the selection. */
export function TimesheetScreen({ route }) {
    const { t } = useTranslation();
    const { data: users = [] } = useUsers();
    const { data: projects = [] } = useProjects();
    const [selection, setSelection] = useState(null);
    const { control, handleSubmit } = useSchemaForm(selectionSchema, {
        userId: null,
        projectId: null,
        ...route.params,
    });
    return (
        <Screen>
            <Header title={t('team.timesheet.title')} />
            <FormContent>
                <Card>
                    <DateField control={control} name="from" label={t('team.timesheet.from')} />
                    <DateField control={control} name="to" label={t('team.timesheet.to')} />
                    <SelectField
                        control={control}
                        name="userId"
                        icon="user"
                        label={t('team.timesheet.person')}
                        options={[
                            { value: null, label: t('team.timesheet.everyone') },
                            ...users.map(({ id, displayName }) => ({ value: id, label: displayName })),
                        ]}
                    />
                    <SelectField
                        control={control}
                        name="projectId"
                        icon="layers"
                        label={t('projects.project')}
                        options={[
                            { value: null, label: t('team.timesheet.allProjects') },
                            ...projects.map(({ id, name }) => ({ value: id, label: name })),
                        ]}
                    />
                </Card>
                <IconText icon="info" numberOfLines={3}>
                    {t('team.timesheet.note')}
                </IconText>
            </FormContent>
            <BottomBar>
                <Button
                    icon="share"
                    label={t('team.timesheet.share')}
                    onPress={handleSubmit((values) => setSelection(values))}
                />
            </BottomBar>
            {selection && <TimesheetExportSheet selection={selection} onClose={() => setSelection(null)} />}
        </Screen>
    );
}
