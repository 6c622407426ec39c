import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FormField } from '../../components/form/FormField';
import { MenuSheet } from '../../components/MenuSheet';
import { CameraModal } from '../../components/photos/CameraModal';
import { CaptureFailure } from '../../components/photos/CaptureProgress';
import { Photo } from '../../components/photos/Photo';
import { spacing } from '../../constants/theme';
import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import { useLivePhotos } from '../../hooks/useSavedPhotos';

function CoverPhotoInput({ value, onChange, label }) {
    const { t } = useTranslation();
    const [photo] = useLivePhotos(value);
    const [overlay, setOverlay] = useState(null);
    const closeOverlay = () => setOverlay(null);

    function replacePhoto(photos) {
        onChange(photos.slice(-1));
        closeOverlay();
    }
    const capture = usePhotoCapture({ photos: [], maxCount: 1, onChange: replacePhoto });

    const options = [
        { icon: 'camera', title: t('photos.camera.shutter'), onPress: () => setOverlay('camera') },
        { icon: 'image', title: t('photos.camera.gallery'), onPress: capture.pickFromGallery },
        photo && { icon: 'trash-2', tone: 'red', title: t('photos.remove'), onPress: () => onChange([]) },
    ];

    return (
        <>
            <View style={styles.row}>
                <Photo photo={photo} placeholderIcon="layers" style={styles.photo} />
                <Button
                    compact
                    variant="secondary"
                    icon="camera"
                    label={photo ? t('projects.form.changeCover') : t('photos.addPhoto')}
                    isBusy={capture.pendingCount > 0}
                    onPress={() => setOverlay('menu')}
                    style={styles.button}
                />
            </View>
            {overlay === 'menu' && <MenuSheet title={label} options={options} onClose={closeOverlay} />}
            {overlay === 'camera' ? (
                <CameraModal title={label} capture={capture} onClose={closeOverlay} />
            ) : (
                <CaptureFailure capture={capture} />
            )}
        </>
    );
}

export function CoverPhotoField({ control }) {
    const { t } = useTranslation();
    const label = t('projects.fields.coverPhoto');
    return (
        <FormField control={control} name="coverPhotos" label={label} hint={t('projects.form.coverHint')}>
            {(field) => <CoverPhotoInput {...field} label={label} />}
        </FormField>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    photo: { width: 76, height: 76 },
    button: { flexShrink: 1 },
});
