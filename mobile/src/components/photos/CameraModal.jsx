import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants/theme';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useServices } from '../../hooks/useRuntime';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Header } from '../Header';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';
import { CaptureFailure, PendingPhotos } from './CaptureProgress';
import { DarkModal } from './DarkModal';
import { Photo } from './Photo';

const RECENT_PHOTO_COUNT = 3;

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

function RecentPhotos({ capture: { photos, pendingCount, maxCount } }) {
    const { t } = useTranslation();
    const firstIndex = Math.max(0, photos.length + pendingCount - RECENT_PHOTO_COUNT);
    return (
        <View style={styles.recentPhotos}>
            {photos.slice(firstIndex).map((photo) => (
                <Photo key={photo.id} photo={photo} style={styles.recentPhoto} />
            ))}
            <PendingPhotos count={Math.min(pendingCount, RECENT_PHOTO_COUNT)} style={styles.recentPhoto} />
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
    const [isClosing, setIsClosing] = useState(false);
    const hasPhotos = capture.remainingCount < capture.maxCount;
    const canAddPhoto = !isClosing && capture.remainingCount > 0;
    const canTakePhoto = canAddPhoto && previewState === 'ready';
    const torchButton = (
        <IconButton
            icon={isTorchOn ? 'zap-off' : 'zap'}
            label={isTorchOn ? t('photos.camera.torchOff') : t('photos.camera.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
        />
    );

    // The camera closes after its last shot is on disk, so that no form is saved without it.
    useEffect(() => {
        if (isClosing && capture.pendingCount === 0) {
            onClose();
        }
    }, [isClosing, capture.pendingCount, onClose]);

    // A second request does not wait, in case the camera never delivers its shot.
    const requestClose = () => (isClosing ? onClose() : setIsClosing(true));

    return (
        <DarkModal onRequestClose={requestClose}>
            <Header
                dark
                leading="close"
                onLeadingPress={requestClose}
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
                <View style={styles.failure}>
                    <CaptureFailure capture={capture} />
                </View>
                {(permission === 'denied' || previewState === 'failed') && (
                    <CameraNotice isDenied={permission === 'denied'} />
                )}
                {hasPhotos && <RecentPhotos capture={capture} />}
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
                    {hasPhotos && (
                        <Button
                            variant="white"
                            label={t('common.next')}
                            icon="arrow-right"
                            isBusy={isClosing}
                            onPress={requestClose}
                            style={styles.nextButton}
                        />
                    )}
                </View>
            </View>
        </DarkModal>
    );
}

const styles = StyleSheet.create({
    viewfinder: { flex: 1, backgroundColor: colors.darkCard },
    notice: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
    failure: { paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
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
    controls: { flexDirection: 'row', alignItems: 'center', paddingTop: 36, paddingHorizontal: spacing.gutter },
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
    nextButton: { minWidth: 96, flexDirection: 'row-reverse', borderRadius: radii.pill },
});
