import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { colors, spacing } from '../../constants/theme';
import { playTapHaptic } from '../../utils/feedback';
import { FIELD_TYPE_STYLES } from './fieldTypeStyles';

function MoveButton({ disabled, ...props }) {
    return (
        <IconButton
            size={40}
            color={colors.primary}
            fill={colors.tint}
            disabled={disabled}
            style={disabled && styles.disabled}
            {...props}
        />
    );
}

/** `onMove(fromIndex, toIndex)` moves one of the form's `fields`. */
export function FieldOrderSheet({ control, onMove, onClose }) {
    const { t } = useTranslation();
    const fields = useWatch({ control, name: 'fields' });

    function moveField(fromIndex, toIndex) {
        playTapHaptic();
        onMove(fromIndex, toIndex);
    }

    function renderRow(field, index) {
        const label = field.label.trim() || t('templates.field.untitled');
        const buttons = (
            <View style={styles.buttons}>
                <MoveButton
                    icon="arrow-up"
                    label={t('templates.editor.moveUp', { label })}
                    disabled={index === 0}
                    onPress={() => moveField(index, index - 1)}
                />
                <MoveButton
                    icon="arrow-down"
                    label={t('templates.editor.moveDown', { label })}
                    disabled={index === fields.length - 1}
                    onPress={() => moveField(index, index + 1)}
                />
            </View>
        );
        const icon = <IconTile {...FIELD_TYPE_STYLES[field.type]} size={32} />;
        return <ListRow key={field.key} leading={icon} title={label} trailing={buttons} />;
    }

    return (
        <Sheet title={t('templates.editor.reorderTitle')} closeLabel={t('common.done')} onClose={onClose}>
            <View>{fields.map(renderRow)}</View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: spacing.sm },
    disabled: { opacity: 0.35 },
});
