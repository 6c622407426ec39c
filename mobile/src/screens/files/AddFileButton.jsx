import { MAX_FILE_BYTES } from '@chalkline/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FloatingButton } from '../../components/FloatingButton';
import { MenuSheet } from '../../components/MenuSheet';
import { CameraModal } from '../../components/photos/CameraModal';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useDocumentPicker } from '../../hooks/useDocumentPicker';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { useFileItemWrites } from '../../hooks/useFileItemWrites';
import { useFormatters } from '../../hooks/useFormatters';
import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import { useServices } from '../../hooks/useRuntime';
import { showSuccess } from '../../utils/feedback';
import { NOTE_STYLE } from './fileStyles';

const MAX_BATCH_PHOTO_COUNT = 30;

/** Offers every way to add a file. `onAdd` is called when one is chosen. */
export function AddFileButton({ project, isHidden, onAdd }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { createId } = useServices();
    const { formatFileSize } = useFormatters();
    const { addPhoto, addDocument } = useFileItemWrites();
    const pickDocument = useDocumentPicker();
    const handleError = useErrorHandler();
    const [overlay, setOverlay] = useState(null);
    const [savedPhotos, setSavedPhotos] = useState([]);
    const closeOverlay = () => setOverlay(null);

    // Each photo is queued as soon as it is converted, so none is lost if the app is killed in the camera.
    async function saveLastPhoto(photos) {
        try {
            await addPhoto(project.id, photos.at(-1));
            setSavedPhotos((earlierPhotos) => [...earlierPhotos, photos.at(-1)]);
        } catch (error) {
            closeOverlay();
            handleError(error);
        }
    }
    const capture = usePhotoCapture({ photos: savedPhotos, maxCount: MAX_BATCH_PHOTO_COUNT, onChange: saveLastPhoto });

    const chooseDocument = useAction(async () => {
        const document = await pickDocument();
        if (document) {
            await addDocument(project.id, { ...document, id: createId() });
            showSuccess(t('files.add.documentAdded'));
        }
    });

    function openMenu() {
        setSavedPhotos([]);
        setOverlay('menu');
    }

    const options = [
        {
            icon: 'camera',
            title: t('files.add.camera'),
            subtitle: t('files.add.cameraHint'),
            start: () => setOverlay('camera'),
        },
        {
            icon: 'image',
            tone: 'teal',
            title: t('files.add.gallery'),
            subtitle: t('files.add.galleryHint', { maxCount: MAX_BATCH_PHOTO_COUNT }),
            start: capture.pickFromGallery,
        },
        {
            icon: 'file-text',
            tone: 'orange',
            title: t('files.add.document'),
            subtitle: t('files.add.documentHint', { maxSize: formatFileSize(MAX_FILE_BYTES) }),
            start: chooseDocument.run,
        },
        {
            ...NOTE_STYLE,
            title: t('files.add.note'),
            subtitle: t('files.add.noteHint'),
            start: () => navigation.navigate('NoteEditor', { projectId: project.id }),
        },
    ].map(({ start, ...option }) => ({
        ...option,
        onPress() {
            onAdd();
            start();
        },
    }));

    return (
        <>
            {!isHidden && (
                <FloatingButton
                    icon="plus"
                    label={t('files.add.button')}
                    isBusy={chooseDocument.isPending}
                    onPress={openMenu}
                />
            )}
            {overlay === 'menu' && <MenuSheet title={t('files.add.title')} options={options} onClose={closeOverlay} />}
            {overlay === 'camera' && (
                <CameraModal
                    title={t('files.add.camera')}
                    subtitle={project.name}
                    capture={capture}
                    onClose={closeOverlay}
                />
            )}
            {overlay === null && capture.hasFailure && (
                <Sheet title={t('files.add.photoFailed')} onClose={capture.dismissFailure}>
                    <AppText secondary>{t('photos.importFailed')}</AppText>
                </Sheet>
            )}
        </>
    );
}
