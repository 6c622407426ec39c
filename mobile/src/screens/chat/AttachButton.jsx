import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { CameraModal } from '../../components/photos/CameraModal';
import { colors, TOUCH_TARGET } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useDocumentPicker } from '../../hooks/useDocumentPicker';

/** Adds photos to `capture`, a `usePhotoCapture`, and hands a picked document to `onPickDocument`. */
export function AttachButton({ channel, capture, onPickDocument }) {
    const { t } = useTranslation();
    const pickDocument = useDocumentPicker();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const [isCameraOpen, setIsCameraOpen] = useState(false);
    const canAddPhoto = capture.remainingCount > 0;

    const addDocument = useAction(async () => {
        const document = await pickDocument();
        if (document) {
            onPickDocument(document);
        }
    });

    const options = [
        canAddPhoto && { icon: 'camera', title: t('chat.attach.camera'), onPress: () => setIsCameraOpen(true) },
        canAddPhoto && {
            icon: 'image',
            tone: 'violet',
            title: t('chat.attach.gallery'),
            onPress: capture.pickFromGallery,
        },
        { icon: 'file-text', tone: 'teal', title: t('chat.attach.document'), onPress: addDocument.run },
    ];

    return (
        <>
            <IconButton
                icon="plus"
                label={t('chat.attach.title')}
                size={TOUCH_TARGET}
                color={colors.primary}
                fill={colors.tint}
                onPress={() => setIsMenuOpen(true)}
            />
            {isMenuOpen && (
                <MenuSheet title={t('chat.attach.title')} options={options} onClose={() => setIsMenuOpen(false)}>
                    {!canAddPhoto && (
                        <AppText secondary>{t('chat.attach.photoLimit', { max: capture.maxCount })}</AppText>
                    )}
                </MenuSheet>
            )}
            {isCameraOpen && (
                <CameraModal
                    title={t('chat.attach.cameraTitle')}
                    subtitle={channel.name}
                    capture={capture}
                    onClose={() => setIsCameraOpen(false)}
                />
            )}
        </>
    );
}
