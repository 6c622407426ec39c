import { getInstant } from '@chalkline/domain/dates';
import { findClockOutErrorCode } from '@chalkline/domain/timeEntries';
import { dateSchema } from '@chalkline/domain/validation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DateField } from '../../components/form/DateField';
import { TimeField } from '../../components/form/TimeField';
import { ListRow } from '../../components/ListRow';
import { useClockOut } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useOrganization, useWorkspace } from '../../hooks/useWorkspace';
import { NetDuration } from '../time/NetDuration';
import { useEntryTexts } from '../time/useEntryTexts';
import { OpenEntryCaption } from './OpenEntryLabels';

const endSchema = z.object({ date: dateSchema, time: z.iso.time() });

/** Asks when work ended for an entry whose clock-out is overdue. */
export function OverdueCard({ entry }) {
    const { t } = useTranslation();
    const { timeZone } = useOrganization();
    const { serverClock } = useWorkspace();
    const { formatDuration } = useFormatters();
    const { title, date } = useEntryTexts(entry);
    const clockOut = useClockOut();
    const [isConfirming, setIsConfirming] = useState(false);
    const { control, handleSubmit, setError } = useSchemaForm(endSchema, { date, time: null });

    async function saveEnd(values) {
        const end = getInstant(values.date, values.time, timeZone);
        const errorCode = findClockOutErrorCode(entry, end, serverClock.now());
        if (errorCode) {
            setError('time', { message: errorCode });
        } else {
            await clockOut.run(end);
        }
    }

    return (
        <Card lead>
            <ListRow icon="alert-triangle" tone="orange" title={t('clock.overdue.question')} subtitle={title}>
                <OpenEntryCaption entry={entry} status="overdue" />
            </ListRow>
            <DateField control={control} name="date" label={t('clock.overdue.date')} />
            <TimeField
                control={control}
                name="time"
                label={t('clock.overdue.time')}
                messages={{ required: t('clock.overdue.timeRequired') }}
            />
            <Button
                icon="check"
                label={t('clock.overdue.save')}
                isBusy={clockOut.isPending}
                onPress={handleSubmit(saveEnd)}
            />
            <Button variant="text" label={t('clock.overdue.untilNow')} onPress={() => setIsConfirming(true)} />
            {isConfirming && (
                <ConfirmSheet
                    title={t('clock.overdue.confirmTitle')}
                    confirmLabel={t('clock.clockOutNow')}
                    isBusy={clockOut.isPending}
                    onConfirm={clockOut.run}
                    onClose={() => setIsConfirming(false)}
                >
                    <NetDuration entry={entry} formatMinutes={formatDuration} variant="display" centered />
                </ConfirmSheet>
            )}
        </Card>
    );
}
