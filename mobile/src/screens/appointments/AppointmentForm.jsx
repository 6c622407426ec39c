import { appointmentSchema, getEndForStart } from '@chalkline/domain/appointments';
import { idSchema } from '@chalkline/domain/validation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DraftNotice } from '../../components/form/DraftNotice';
import { FormContent } from '../../components/form/FormContent';
import { FormField } from '../../components/form/FormField';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { TextField } from '../../components/form/TextField';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { showSuccess } from '../../utils/feedback';
import { AttendeesInput } from './AttendeesInput';
import { InstantInput } from './InstantInput';

const formSchema = appointmentSchema.safeExtend({ id: idSchema });

/** `onSave(values, baseValues)` queues the write. */
export function AppointmentForm({ title, draft, project, appointment, onSave }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const form = useDraftForm({ draft, schema: formSchema, initialValues: appointment });
    const getLabel = (name) => t(`appointments.fields.${name}`);
    const getFieldProps = (name) => ({ control: form.control, name, label: getLabel(name) });

    function changeStart(startsAt) {
        const endsAt = getEndForStart(form.getValues(), startsAt);
        form.setValue('startsAt', startsAt);
        form.setValue('endsAt', endsAt);
        form.clearErrors('endsAt');
    }

    const save = useAction(
        form.handleSubmit(async (values) => {
            await onSave(values, form.baseValues);
            await form.removeDraft();
            showSuccess(t('appointments.saved'));
            navigation.goBack();
        }),
    );

    return (
        <Screen>
            <Header leading="close" title={title} subtitle={project.name} />
            <FormContent>
                {form.isRestored && <DraftNotice onDiscard={() => form.resetDraft(appointment)} />}
                <Card>
                    <TextField {...getFieldProps('title')} placeholder={t('appointments.form.titlePlaceholder')} />
                    <FormField {...getFieldProps('startsAt')}>
                        {(field) => <InstantInput {...field} label={getLabel('startsAt')} onChange={changeStart} />}
                    </FormField>
                    <FormField {...getFieldProps('endsAt')}>
                        {(field) => <InstantInput {...field} label={getLabel('endsAt')} />}
                    </FormField>
                </Card>
                <Card>
                    <FormField {...getFieldProps('attendeeIds')} hint={t('appointments.form.attendeesHint')}>
                        {(field) => <AttendeesInput {...field} label={getLabel('attendeeIds')} project={project} />}
                    </FormField>
                    <TextField
                        {...getFieldProps('note')}
                        multiline
                        placeholder={t('appointments.form.notePlaceholder')}
                    />
                </Card>
            </FormContent>
            <BottomBar>
                <Button icon="check" label={t('common.save')} isBusy={save.isPending} onPress={() => save.run()} />
            </BottomBar>
            <LeaveGuard form={form} />
        </Screen>
    );
}
