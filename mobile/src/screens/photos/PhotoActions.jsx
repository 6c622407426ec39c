import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { MarkupModal } from '../../components/photos/markup/MarkupModal';
import { spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useServices } from '../../hooks/useRuntime';
import { useSavedPhoto } from '../../hooks/useSavedPhotos';
import { useWorkspace } from '../../hooks/useWorkspace';

export function PhotoActions({ photo, allowsMarkup }) {
    const { t } = useTranslation();
    const { sharing } = useServices();
    const { mediaCache } = useWorkspace();
    const { canEdit, saveAnnotations } = useSavedPhoto(photo);
    const [isMarkupOpen, setIsMarkupOpen] = useState(false);
    const marginBottom = useBottomInset();

    const share = useAction(async () => {
        const { storageKey, name = t('photos.fileName'), mimeType = 'image/jpeg' } = photo;
        const path = await mediaCache.loadPath({ storageKey, variant: 'original' });
        await sharing.shareFile({ path, name, mimeType });
    });

    return (
        <View style={[styles.bar, { marginBottom }]}>
            <ButtonRow>
                <Button
                    variant="secondary"
                    icon="share"
                    label={photo.annotations?.length > 0 ? t('photos.shareOriginal') : t('photos.share')}
                    isBusy={share.isPending}
                    onPress={() => share.run()}
                />
                {allowsMarkup && canEdit && (
                    <Button icon="edit-2" label={t('photos.markup.open')} onPress={() => setIsMarkupOpen(true)} />
                )}
            </ButtonRow>
            {isMarkupOpen && (
                <MarkupModal photo={photo} onSave={saveAnnotations} onClose={() => setIsMarkupOpen(false)} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { paddingVertical: spacing.md, paddingHorizontal: spacing.gutter },
});
