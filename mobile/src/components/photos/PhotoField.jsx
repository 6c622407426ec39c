import { MAX_PHOTO_COUNT } from '@chalkline/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, tones } from '../../constants/theme';
import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import { useLivePhotos } from '../../hooks/useSavedPhotos';
import { AppText } from '../AppText';
import { FormField } from '../form/FormField';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { CameraModal } from './CameraModal';
import { CaptureFailure, PendingPhotos } from './CaptureProgress';
import { MarkupModal } from './markup/MarkupModal';
import { PHOTO_TILE_SIZE, PhotoGrid } from './PhotoGrid';
import { PhotoMenu } from './PhotoMenu';

function AddPhotoTile({ hasError, onPress }) {
    const { t } = useTranslation();
    const tone = hasError ? tones.red : tones.blue;
    return (
        <Touchable
            aria-label={t('photos.addPhoto')}
            onPress={onPress}
            style={[styles.tile, styles.addTile, { borderColor: tone.text, backgroundColor: tone.fill }]}
        >
            <Icon name="camera" size={22} color={tone.text} />
            <AppText variant="chip" color={tone.text} maxFontSizeMultiplier={1.2}>
                {t('photos.add')}
            </AppText>
        </Touchable>
    );
}

function PhotoInput({
    name,
    field: { value, onChange, hasError },
    maxCount = MAX_PHOTO_COUNT,
    cameraTitle,
    cameraSubtitle,
    markupTitle,
    allowsMarkup = true,
    startsInCamera = false,
}) {
    const [isCameraOpen, setIsCameraOpen] = useState(startsInCamera);
    const [menuIndex, setMenuIndex] = useState(null);
    const [markupIndex, setMarkupIndex] = useState(null);
    const capture = usePhotoCapture({ fieldName: name, photos: value, maxCount, onChange });
    // The storage key of a saved photo changes with its upload, which a draft can outlive.
    const photos = useLivePhotos(value).map(({ storageKey }, index) => ({ ...value[index], storageKey }));

    function setAnnotations(annotations) {
        onChange(photos.map((photo, index) => (index === markupIndex ? { ...photo, annotations } : photo)));
    }

    return (
        <>
            <PhotoGrid photos={photos} onPressPhoto={(photo) => setMenuIndex(photos.indexOf(photo))}>
                <PendingPhotos count={capture.pendingCount} style={styles.tile} />
                {capture.remainingCount > 0 && (
                    <AddPhotoTile hasError={hasError} onPress={() => setIsCameraOpen(true)} />
                )}
            </PhotoGrid>
            {isCameraOpen ? (
                <CameraModal
                    title={cameraTitle}
                    subtitle={cameraSubtitle}
                    capture={capture}
                    onClose={() => setIsCameraOpen(false)}
                />
            ) : (
                <CaptureFailure capture={capture} />
            )}
            {menuIndex !== null && (
                <PhotoMenu
                    photos={photos}
                    index={menuIndex}
                    onChange={onChange}
                    onMarkUp={allowsMarkup ? () => setMarkupIndex(menuIndex) : null}
                    onClose={() => setMenuIndex(null)}
                />
            )}
            {markupIndex !== null && (
                <MarkupModal
                    title={markupTitle}
                    photo={photos[markupIndex]}
                    onSave={setAnnotations}
                    onClose={() => setMarkupIndex(null)}
                />
            )}
        </>
    );
}

/**
 * Holds a list of `{ id, storageKey, width, height, capturedAt, annotations, … }`, from the camera or the gallery.
 * A form that stores only the storage keys turns `allowsMarkup` off.
 */
export function PhotoField({ control, name, label, hint, messages, style, ...inputProps }) {
    return (
        <FormField control={control} name={name} label={label} hint={hint} messages={messages} style={style}>
            {(field) => <PhotoInput name={name} field={field} {...inputProps} />}
        </FormField>
    );
}

const styles = StyleSheet.create({
    tile: { width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE },
    addTile: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        borderRadius: radii.input,
        borderWidth: 1,
        borderStyle: 'dashed',
    },
});
