import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { AppText } from '../../AppText';
import { Button } from '../../Button';
import { ConfirmSheet } from '../../ConfirmSheet';
import { Header } from '../../Header';
import { IconButton } from '../../IconButton';
import { DarkModal } from '../DarkModal';
import { MarkupCanvas } from './MarkupCanvas';
import { ColorPicker, ToolPicker } from './MarkupPickers';
import { MarkupTextSheet } from './MarkupTextSheet';
import { useMarkup } from './useMarkup';

/** Edits the markup of `photo`. It stays open, with the drawing, if `onSave(annotations)` rejects. */
export function MarkupModal({ title, photo, onSave, onClose }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const markup = useMarkup(photo.annotations ?? []);
    const [tool, setTool] = useState('arrow');
    const [color, setColor] = useState('red');
    // Null, `{ name: 'discard' }` or `{ name: 'text', point }`.
    const [sheet, setSheet] = useState(null);
    const isEmpty = markup.annotations.length === 0;

    const closeSheet = () => setSheet(null);
    const requestClose = () => (markup.hasChanges() ? setSheet({ name: 'discard' }) : onClose());

    function addText(text) {
        markup.addAnnotation({ type: 'text', color, points: [sheet.point], text });
        closeSheet();
    }

    const save = useAction(async () => {
        if (markup.hasChanges()) {
            await onSave(markup.annotations);
        }
        onClose();
    });

    const undoButton = (
        <IconButton
            icon="corner-up-left"
            label={t('photos.markup.undo')}
            disabled={isEmpty}
            onPress={markup.removeLastAnnotation}
            style={isEmpty && styles.disabled}
        />
    );

    return (
        <DarkModal onRequestClose={sheet ? closeSheet : requestClose}>
            <Header
                dark
                leading="close"
                onLeadingPress={requestClose}
                title={title ?? t('photos.markup.title')}
                actions={undoButton}
            />
            <MarkupCanvas
                photo={photo}
                markup={markup}
                tool={tool}
                color={color}
                onPlaceText={(point) => setSheet({ name: 'text', point })}
            />
            <View style={[styles.controls, { paddingBottom: insets.bottom + spacing.md }]}>
                <AppText variant="caption" color={colors.onDark} centered>
                    {markup.isFull ? t('photos.markup.full') : t(`photos.markup.hints.${tool}`)}
                </AppText>
                <ColorPicker value={color} onChange={setColor} />
                <ToolPicker value={tool} onChange={setTool} />
                <Button
                    label={t('common.done')}
                    isBusy={save.isPending}
                    onPress={() => save.run()}
                    style={styles.doneButton}
                />
            </View>
            {sheet?.name === 'text' && <MarkupTextSheet onSubmit={addText} onClose={closeSheet} />}
            {sheet?.name === 'discard' && (
                <ConfirmSheet
                    destructive
                    title={t('photos.markup.discardTitle')}
                    message={t('photos.markup.discardMessage')}
                    confirmLabel={t('common.discard')}
                    onConfirm={onClose}
                    onClose={closeSheet}
                />
            )}
        </DarkModal>
    );
}

const styles = StyleSheet.create({
    controls: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
    doneButton: { marginTop: spacing.sm },
    disabled: { opacity: 0.4 },
});
