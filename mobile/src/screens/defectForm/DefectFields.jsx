import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '../../components/photos/PhotoField';
import { RowGroup } from '../../components/RowGroup';
import { useHasPlans } from '../../hooks/useDefectFormOptions';
import { joinDetails } from '../../utils/text';
import { PinRow } from '../plans/PinRow';
import { DueDateRow } from './DueDateRow';
import { PriorityField } from './PriorityField';
import { ResponsibleRow } from './ResponsibleRow';
import { TextRow } from './TextRow';
import { TitleField } from './TitleField';

/** `savedCount` is the number of defects that "Save and next" has saved before this one. */
export function DefectFields({ title, project, form, canAssign, savedCount, defaultPlanId }) {
    const { t } = useTranslation();
    const hasPlans = useHasPlans(project.id);
    const { control } = form;
    // A draft can hold a pin on a plan that has since been removed.
    const hasPin = Boolean(useWatch({ control, name: 'pin' }));
    const hasPhotos = useWatch({ control, name: 'photos' }).length > 0;
    return (
        <>
            <PhotoField
                control={control}
                name="photos"
                hint={hasPhotos && t('defectForm.photoHint')}
                cameraTitle={title}
                cameraSubtitle={joinDetails([
                    project.name,
                    savedCount > 0 && t('defectForm.savedOnWalk', { savedCount }),
                ])}
                markupTitle={t('photos.markup.defectTitle')}
                startsInCamera={savedCount > 0 && !form.isRestored}
                messages={{ required: t('defectForm.photoRequired') }}
            />
            <TitleField form={form} projectId={project.id} />
            <PriorityField control={control} />
            <RowGroup>
                {canAssign && <ResponsibleRow control={control} project={project} />}
                <DueDateRow control={control} />
                <TextRow control={control} name="locationNote" icon="map-pin" projectId={project.id} />
                {(hasPlans || hasPin) && <PinRow control={control} project={project} defaultPlanId={defaultPlanId} />}
                <TextRow control={control} name="trade" icon="tool" projectId={project.id} />
                <TextRow control={control} name="description" icon="align-left" multiline />
            </RowGroup>
        </>
    );
}
