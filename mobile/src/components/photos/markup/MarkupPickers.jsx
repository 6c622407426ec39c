import { ANNOTATION_COLORS, ANNOTATION_TYPES } from '@chalkline/domain/annotations';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET } from '../../../constants/theme';
import { AppText } from '../../AppText';
import { Icon } from '../../Icon';
import { Touchable } from '../../Touchable';

const TOOL_ICONS = { arrow: 'arrow-up-left', circle: 'circle', pen: 'edit-2', text: 'type' };

export function ColorPicker({ value, onChange }) {
    const { t } = useTranslation();
    return (
        <View role="radiogroup" style={styles.colorRow}>
            {Object.entries(ANNOTATION_COLORS).map(([name, backgroundColor]) => (
                <Touchable
                    key={name}
                    role="radio"
                    aria-label={t(`photos.markup.colors.${name}`)}
                    aria-checked={name === value}
                    onPress={() => onChange(name)}
                    style={styles.colorOption}
                >
                    <View style={[styles.ring, name === value && styles.selectedRing]}>
                        <View style={[styles.swatch, { backgroundColor }]} />
                    </View>
                </Touchable>
            ))}
        </View>
    );
}

export function ToolPicker({ value, onChange }) {
    const { t } = useTranslation();
    return (
        <View role="radiogroup" style={styles.toolRow}>
            {ANNOTATION_TYPES.map((tool) => {
                const label = t(`photos.markup.tools.${tool}`);
                const color = tool === value ? colors.primary : colors.onDark;
                return (
                    <Touchable
                        key={tool}
                        role="radio"
                        aria-label={label}
                        aria-checked={tool === value}
                        onPress={() => onChange(tool)}
                        style={[styles.tool, tool === value && styles.selectedTool]}
                    >
                        <Icon name={TOOL_ICONS[tool]} size={22} color={color} />
                        <AppText variant="chip" color={color} numberOfLines={1}>
                            {label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    colorRow: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
    colorOption: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: spacing.xs },
    ring: { flex: 1, padding: 3, borderRadius: radii.pill, borderWidth: 2, borderColor: 'transparent' },
    selectedRing: { borderColor: colors.onDark },
    swatch: { flex: 1, borderRadius: radii.pill },
    toolRow: { flexDirection: 'row', gap: spacing.sm },
    tool: {
        flex: 1,
        minHeight: 64,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        borderRadius: radii.button,
        backgroundColor: colors.darkCard,
    },
    selectedTool: { backgroundColor: colors.card },
});
