import { MAX_FILE_BYTES } from '@chalkline/domain/limits';
import { PDF_MIME_TYPE, PLAN_MIME_TYPES } from '@chalkline/domain/plans';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/form/FormField';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { colors } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useRuntime';
import { useWorkspace } from '../../hooks/useWorkspace';

const MAX_MEGABYTES = MAX_FILE_BYTES / 1024 ** 2;

/** The `file` of a new plan: `{ storageKey, name, isPdf }`, copied to this phone. A gallery image has no name. */
export function PlanFileField({ control, onPick }) {
    const { t } = useTranslation();
    const { documents, photos } = useServices();
    const { unsentMedia } = useWorkspace();

    const pickDocument = useAction(async () => {
        const document = await documents.pickDocument(PLAN_MIME_TYPES);
        if (document) {
            const { storageKey } = await unsentMedia.importFile(document.uri, 'plan');
            onPick({ storageKey, name: document.name, isPdf: document.mimeType === PDF_MIME_TYPE });
        }
    });

    const pickImage = useAction(async () => {
        const [uri] = await photos.pickFromGallery(1);
        if (uri) {
            // A conversion lowers the resolution, so it is only for what the server cannot read, such as HEIC.
            const { storageKey } = /\.(png|jpe?g)$/i.test(uri)
                ? await unsentMedia.importFile(uri, 'plan')
                : await unsentMedia.importPhoto(uri);
            onPick({ storageKey, name: '', isPdf: false });
        }
    });

    return (
        <FormField
            control={control}
            name="file"
            label={t('plans.add.file')}
            hint={t('plans.add.fileHint', { maxMegabytes: MAX_MEGABYTES })}
            messages={{ required: t('plans.add.fileRequired') }}
        >
            {({ value: file, onChange, hasError }) =>
                file ? (
                    <RowGroup>
                        <ListRow
                            icon={file.isPdf ? 'file-text' : 'image'}
                            tone={hasError ? 'red' : 'blue'}
                            title={file.name || t('plans.add.galleryImage')}
                            trailing={
                                <IconButton
                                    icon="x"
                                    label={t('plans.add.removeFile')}
                                    size={36}
                                    color={colors.text}
                                    fill={colors.fill}
                                    onPress={() => onChange(null)}
                                />
                            }
                        />
                    </RowGroup>
                ) : (
                    <RowGroup>
                        <ListRow
                            icon="file-text"
                            title={t('plans.add.pickDocument')}
                            onPress={() => pickDocument.run()}
                        />
                        <ListRow icon="image" title={t('plans.add.pickImage')} onPress={() => pickImage.run()} />
                    </RowGroup>
                )
            }
        </FormField>
    );
}
