import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants/theme';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useServices } from '../../hooks/useRuntime';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Header } from '../Header';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Screen } from '../Screen';
import { ToastHost } from '../ToastHost';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';

const RECENT_PHOTO_COUNT = 4;

function CameraNotice({ isDenied }) {
    const { t } = useTranslation();
    return (
        <View style={styles.notice}>
            <IconTile icon="camera-off" size={64} round />
            <AppText color={colors.onDark} centered>
                {isDenied ? t('photos.camera.denied') : t('photos.camera.unavailable')}
            </AppText>
            {isDenied && (
                <Button
                    variant="white"
                    icon="settings"
                    label={t('common.openSettings')}
                    onPress={() => Linking.openSettings()}
                />
            )}
        </View>
    );
}

function RecentPhotos({ photos, maxCount }) {
    const { t } = useTranslation();
    return (
        <View style={styles.recentPhotos}>
            {photos.slice(-RECENT_PHOTO_COUNT).map((photo) => (
                <Photo key={photo.id} photo={photo} style={styles.recentPhoto} />
            ))}
            <View style={styles.counter}>
                <AppText variant="chip" color={colors.onDark}>
                    {t('photos.camera.count', { taken: photos.length, max: maxCount })}
                </AppText>
            </View>
        </View>
    );
}

/** Takes several photos in a row into a `usePhotoCapture`. */
export function CameraModal({ title, subtitle, capture, onClose }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const { CameraPreview } = useServices().components;
    const permission = useCameraPermission();
    const previewRef = useRef(null);
    const [previewState, setPreviewState] = useState('starting');
    const [isTorchOn, setIsTorchOn] = useState(false);
    const canAddPhoto = !capture.isBusy && capture.photos.length < capture.maxCount;
    const canTakePhoto = canAddPhoto && previewState === 'ready';
    const torchButton = (
        <IconButton
            icon={isTorchOn ? 'zap-off' : 'zap'}
            label={isTorchOn ? t('photos.camera.torchOff') : t('photos.camera.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
        />
    );

    return (
        <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
            <Screen dark>
                <Header
                    dark
                    leading="close"
                    onLeadingPress={onClose}
                    title={title}
                    subtitle={subtitle}
                    actions={previewState === 'ready' && torchButton}
                />
                <View style={styles.viewfinder}>
                    {permission === 'granted' && (
                        <CameraPreview
                            ref={previewRef}
                            isTorchOn={isTorchOn}
                            onReady={() => setPreviewState('ready')}
                            onError={() => setPreviewState('failed')}
                            style={StyleSheet.absoluteFill}
                        />
                    )}
                    {(permission === 'denied' || previewState === 'failed') && (
                        <CameraNotice isDenied={permission === 'denied'} />
                    )}
                    {capture.photos.length > 0 && <RecentPhotos photos={capture.photos} maxCount={capture.maxCount} />}
                </View>
                <View style={[styles.controls, { paddingBottom: insets.bottom + 36 }]}>
                    <View style={styles.leftControl}>
                        <IconButton
                            icon="image"
                            size={56}
                            label={t('photos.camera.gallery')}
                            disabled={!canAddPhoto}
                            onPress={capture.pickFromGallery}
                        />
                    </View>
                    <Touchable
                        aria-label={t('photos.camera.shutter')}
                        disabled={!canTakePhoto}
                        onPress={() => capture.takePhoto(previewRef.current)}
                        style={[styles.shutter, !canTakePhoto && styles.disabled]}
                    >
                        <View style={styles.shutterCore} />
                    </Touchable>
                    <View style={styles.rightControl}>
                        {capture.photos.length > 0 && (
                            <Button
                                variant="white"
                                label={t('common.next')}
                                isBusy={capture.isBusy}
                                onPress={onClose}
                                style={styles.nextButton}
                            />
                        )}
                    </View>
                </View>
                <ToastHost />
            </Screen>
        </Modal>
    );
}

const styles = StyleSheet.create({
    viewfinder: { flex: 1, justifyContent: 'center', backgroundColor: colors.darkCard },
    notice: { alignItems: 'center', gap: spacing.lg, padding: spacing.xxl },
    recentPhotos: {
        position: 'absolute',
        left: spacing.gutter,
        bottom: spacing.lg,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
    },
    recentPhoto: { width: 56, height: 56, borderWidth: 2, borderColor: colors.onDark },
    counter: {
        paddingHorizontal: spacing.sm,
        paddingVertical: 3,
        borderRadius: radii.pill,
        backgroundColor: colors.scrim,
    },
    controls: { flexDirection: 'row', alignItems: 'center', paddingTop: 36, paddingHorizontal: spacing.xxl },
    leftControl: { flex: 1, alignItems: 'flex-start' },
    rightControl: { flex: 1, alignItems: 'flex-end' },
    shutter: {
        width: 88,
        height: 88,
        padding: spacing.xs,
        borderRadius: radii.pill,
        borderWidth: 4,
        borderColor: colors.onDark,
    },
    shutterCore: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.onDark },
    disabled: { opacity: 0.4 },
    nextButton: { minWidth: 96, borderRadius: radii.pill },
});
