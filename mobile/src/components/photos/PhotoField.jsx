import { MAX_PHOTO_COUNT } from '@chalkline/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, tones } from '../../constants/theme';
import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import { AppText } from '../AppText';
import { FormField } from '../form/FormField';
import { Icon } from '../Icon';
import { MenuSheet } from '../MenuSheet';
import { Touchable } from '../Touchable';
import { CameraModal } from './CameraModal';
import { PHOTO_TILE_SIZE, PhotoGrid } from './PhotoGrid';

function PhotoMenu({ photo, photos, onChange, onClose }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const index = photos.findIndex(({ id }) => id === photo.id);
    const otherPhotos = photos.filter(({ id }) => id !== photo.id);
    const options = [
        {
            icon: 'maximize-2',
            title: t('photos.view'),
            onPress: () => navigation.navigate('PhotoViewer', { photos, index }),
        },
        index > 0 && { icon: 'star', title: t('photos.makeFirst'), onPress: () => onChange([photo, ...otherPhotos]) },
        { icon: 'trash-2', tone: 'red', title: t('photos.remove'), onPress: () => onChange(otherPhotos) },
    ];
    return (
        <MenuSheet
            title={t('photos.position', { position: index + 1, total: photos.length })}
            options={options}
            onClose={onClose}
        />
    );
}

function PhotoInput({ value: photos, onChange, hasError, maxCount, cameraTitle }) {
    const { t } = useTranslation();
    const [isCameraOpen, setIsCameraOpen] = useState(false);
    const [menuPhoto, setMenuPhoto] = useState(null);
    const capture = usePhotoCapture({ photos, maxCount, onChange });
    const tone = hasError ? tones.red : tones.blue;

    return (
        <PhotoGrid photos={photos} onPressPhoto={setMenuPhoto}>
            {photos.length < maxCount && (
                <Touchable
                    aria-label={t('photos.addPhoto')}
                    onPress={() => setIsCameraOpen(true)}
                    style={[styles.addTile, { borderColor: tone.text, backgroundColor: tone.fill }]}
                >
                    <Icon name="camera" size={22} color={tone.text} />
                    <AppText variant="chip" color={tone.text} maxFontSizeMultiplier={1.2}>
                        {t('photos.add')}
                    </AppText>
                </Touchable>
            )}
            {isCameraOpen && (
                <CameraModal title={cameraTitle} capture={capture} onClose={() => setIsCameraOpen(false)} />
            )}
            {menuPhoto && (
                <PhotoMenu photo={menuPhoto} photos={photos} onChange={onChange} onClose={() => setMenuPhoto(null)} />
            )}
        </PhotoGrid>
    );
}

/** Holds a list of `{ id, storageKey, width, height, capturedAt, … }`, from the camera or the gallery. */
export function PhotoField({ maxCount = MAX_PHOTO_COUNT, cameraTitle, ...fieldProps }) {
    return (
        <FormField {...fieldProps}>
            {(field) => <PhotoInput {...field} maxCount={maxCount} cameraTitle={cameraTitle} />}
        </FormField>
    );
}

const styles = StyleSheet.create({
    addTile: {
        width: PHOTO_TILE_SIZE,
        height: PHOTO_TILE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        borderRadius: radii.input,
        borderWidth: 1,
        borderStyle: 'dashed',
    },
});
