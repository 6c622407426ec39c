import { commentTextSchema } from '@chalkline/domain/defects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { DraftGate } from '../../components/form/DraftGate';
import { FormContent } from '../../components/form/FormContent';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { TextField } from '../../components/form/TextField';
import { Header } from '../../components/Header';
import { PhotoField } from '../../components/photos/PhotoField';
import { RecordGate } from '../../components/RecordGate';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useDefectProgress } from '../../hooks/useDefectProgress';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useNewId } from '../../hooks/useNewId';
import { useRecord } from '../../hooks/useRecords';
import { showSuccess } from '../../utils/feedback';

const commentSchema = z.looseObject({ text: commentTextSchema });
const TEXT_REQUIRED = { path: ['text'], error: 'required' };

// By purpose: a plain comment, or the status change that the comment accompanies.
const SCHEMAS = {
    comment: commentSchema.refine(({ text, photos }) => text !== '' || photos.length > 0, TEXT_REQUIRED),
    open: commentSchema.refine(({ text }) => text !== '', TEXT_REQUIRED),
    ready_for_check: commentSchema,
};

function CommentForm({ defect, purpose, draft }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const saveProgress = useDefectProgress();
    const form = useDraftForm({
        draft,
        schema: SCHEMAS[purpose],
        initialValues: { id: useNewId(), text: '', photos: [] },
    });
    const status = purpose === 'comment' ? null : purpose;
    const title = t(`defects.comment.${purpose}.title`);

    const save = useAction(
        form.handleSubmit(async (comment) => {
            await saveProgress(defect, { status, comment });
            await form.removeDraft();
            showSuccess(status ? t(`defects.statusSaved.${status}`) : t('defects.comment.saved'));
            navigation.goBack();
        }),
    );

    // The main input comes first: the photos of a repair report, and otherwise the text.
    const isRepairReport = status === 'ready_for_check';
    const photoField = (
        <PhotoField
            control={form.control}
            name="photos"
            label={t(`defects.comment.${purpose}.photos`)}
            cameraTitle={title}
        />
    );

    return (
        <Screen>
            <Header leading="close" title={title} subtitle={defect.title} />
            <FormContent>
                {status && <Banner tone="blue" icon="info" message={t(`defects.comment.${status}.hint`)} />}
                {isRepairReport && photoField}
                <TextField
                    control={form.control}
                    name="text"
                    label={t(`defects.comment.${purpose}.text`)}
                    placeholder={t(`defects.comment.${purpose}.placeholder`)}
                    messages={{
                        required:
                            status === 'open'
                                ? t('defects.comment.open.required')
                                : t('defects.comment.comment.required'),
                    }}
                    multiline
                />
                {!isRepairReport && photoField}
            </FormContent>
            <BottomBar>
                <Button
                    icon="send"
                    label={t(`defects.comment.${purpose}.submit`)}
                    // A second tap can land during the closing transition.
                    isBusy={save.isPending || form.formState.isSubmitSuccessful}
                    onPress={() => save.run()}
                />
            </BottomBar>
            <LeaveGuard form={form} />
        </Screen>
    );
}

export function DefectCommentScreen({ route }) {
    const { t } = useTranslation();
    const { defectId, status } = route.params;
    const query = useRecord('defects', defectId);
    const purpose = Object.hasOwn(SCHEMAS, status) ? status : 'comment';
    const title = t(`defects.comment.${purpose}.title`);
    return (
        <RecordGate query={query} title={title}>
            {(defect) => (
                <DraftGate name={`defectComment/${defectId}/${purpose}`} title={title}>
                    {(draft) => <CommentForm defect={defect} purpose={purpose} draft={draft} />}
                </DraftGate>
            )}
        </RecordGate>
    );
}
