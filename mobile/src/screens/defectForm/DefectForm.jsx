import { defectFieldsSchema } from '@chalkline/domain/defects';
import { MAX_PHOTO_COUNT } from '@chalkline/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { FormContent } from '../../components/form/FormContent';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { TextField } from '../../components/form/TextField';
import { Header } from '../../components/Header';
import { PhotoField } from '../../components/photos/PhotoField';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { showSuccess } from '../../utils/feedback';
import { DueDateRow } from './DueDateRow';
import { PriorityField } from './PriorityField';
import { ResponsibleRow } from './ResponsibleRow';

const formSchema = defectFieldsSchema
    .omit({ photoIds: true })
    .extend({ id: z.string(), photos: z.array(z.any()).min(1).max(MAX_PHOTO_COUNT) });

export function toFormValues(defect, photos) {
    return { ...Object.fromEntries(Object.keys(formSchema.shape).map((field) => [field, defect[field]])), photos };
}

/** `onSave(values, baseValues)` queues the writes. */
export function DefectForm({ title, project, draft, initialValues, canAssign, onSave }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const form = useDraftForm({ draft, schema: formSchema, initialValues });
    const { control } = form;

    const save = useAction(
        form.handleSubmit(async (values) => {
            await onSave(values, form.baseValues);
            await form.removeDraft();
            showSuccess(t('defectForm.saved'));
            navigation.goBack();
        }),
    );

    return (
        <Screen>
            <Header leading="close" title={title} subtitle={project.name} />
            <FormContent>
                <PhotoField
                    control={control}
                    name="photos"
                    cameraTitle={title}
                    messages={{ required: t('defectForm.photoRequired') }}
                />
                <TextField
                    control={control}
                    name="title"
                    label={t('defects.fields.title')}
                    placeholder={t('defectForm.titlePlaceholder')}
                />
                <PriorityField control={control} />
                <RowGroup>
                    {canAssign && <ResponsibleRow control={control} project={project} />}
                    <DueDateRow control={control} />
                </RowGroup>
                <TextField
                    control={control}
                    name="locationNote"
                    label={t('defects.fields.locationNote')}
                    icon="map-pin"
                />
                <TextField control={control} name="description" label={t('defects.fields.description')} multiline />
            </FormContent>
            <BottomBar>
                <Button icon="check" label={t('common.save')} isBusy={save.isPending} onPress={() => save.run()} />
            </BottomBar>
            <LeaveGuard form={form} />
        </Screen>
    );
}
