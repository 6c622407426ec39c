import { planUploadSchema } from '@chalkline/domain/plans';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { FormContent } from '../../components/form/FormContent';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { TextField } from '../../components/form/TextField';
import { Header } from '../../components/Header';
import { ProgressCard } from '../../components/ProgressCard';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { usePlanWrites } from '../../hooks/usePlans';
import { useSyncState } from '../../hooks/useWorkspace';
import { showSuccess } from '../../utils/feedback';
import { PlanFileField } from './PlanFileField';

const FORM_SCHEMA = planUploadSchema.extend({ file: z.looseObject({}) });
const INITIAL_VALUES = { file: null, name: '', pageNumber: '1' };

function getSuggestedName(file) {
    return file.name.replace(/\.\w+$/, '');
}

function UploadProgress({ fraction }) {
    const { t } = useTranslation();
    const label =
        fraction < 1 ? t('plans.add.uploading', { percent: Math.round(fraction * 100) }) : t('plans.add.rendering');
    return <ProgressCard fraction={fraction} label={label} />;
}

export function AddPlanForm({ project, draft }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const handleError = useErrorHandler();
    const { addPlan } = usePlanWrites();
    const isOnline = useSyncState((state) => state.isOnline);
    const form = useDraftForm({ draft, schema: FORM_SCHEMA, initialValues: INITIAL_VALUES });
    const { control } = form;
    const isPdf = useWatch({ control, name: 'file' })?.isPdf;
    const [progress, setProgress] = useState(null);
    const [pageCount, setPageCount] = useState(0);

    function setFile(file) {
        form.setValue('file', file, { shouldValidate: true });
        form.setValue('pageNumber', INITIAL_VALUES.pageNumber, { shouldValidate: true });
        if (form.getValues('name') === '' && file.name !== '') {
            form.setValue('name', getSuggestedName(file), { shouldValidate: true });
        }
    }

    function showFailure(error) {
        setProgress(null);
        const [field, code] = Object.entries(error.details?.fields ?? {})[0] ?? [];
        if (field) {
            setPageCount(error.details.pageCount ?? 0);
            form.setError(field, { message: code }, { shouldFocus: true });
        } else {
            handleError(error);
        }
    }

    const save = useAction(
        form.handleSubmit(async (values) => {
            Keyboard.dismiss();
            setProgress(0);
            const planId = await addPlan({ ...values, projectId: project.id, onProgress: setProgress });
            await form.removeDraft();
            showSuccess(t('plans.add.done'));
            // The user may have left during the upload.
            if (navigation.isFocused()) {
                navigation.popTo('Plan', { projectId: project.id, planId }, { merge: true });
            }
        }),
        { onError: showFailure },
    );

    return (
        <Screen>
            <Header leading="close" title={t('plans.add.title')} subtitle={project.name} />
            <FormContent>
                {!isOnline && <Banner tone="amber" icon="wifi-off" message={t('plans.add.offline')} />}
                {progress !== null && <UploadProgress fraction={progress} />}
                <PlanFileField control={control} onPick={setFile} />
                <TextField
                    control={control}
                    name="name"
                    label={t('plans.name')}
                    placeholder={t('plans.add.namePlaceholder')}
                />
                {isPdf && (
                    <TextField
                        control={control}
                        name="pageNumber"
                        label={t('plans.add.pageNumber')}
                        hint={t('plans.add.pageHint')}
                        inputMode="numeric"
                        messages={{
                            invalid: t('plans.add.invalidPage'),
                            out_of_range: t('plans.add.invalidPage'),
                            page_out_of_range: t('plans.add.pageCount', { count: pageCount }),
                        }}
                    />
                )}
            </FormContent>
            <BottomBar>
                <Button
                    icon="upload"
                    label={t('plans.add.submit')}
                    disabled={!isOnline}
                    isBusy={save.isPending}
                    onPress={() => save.run()}
                />
            </BottomBar>
            <LeaveGuard form={form} />
        </Screen>
    );
}
