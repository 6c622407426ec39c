import { addDaysToDate } from '@chalkline/domain/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

/** Names a week or month above a `title`, null while unknown. `onChange` receives a day of the adjacent period. */
export function PeriodStepper({ period, title, onChange }) {
    const { t } = useTranslation();
    const { formatPeriod } = useFormatters();
    const buttonProps = { color: colors.text, fill: colors.fill, style: styles.button };
    return (
        <View style={styles.row}>
            <IconButton
                {...buttonProps}
                icon="chevron-left"
                label={t('common.period.earlier')}
                onPress={() => onChange(addDaysToDate(period.from, -1))}
            />
            <View aria-live="polite" style={styles.text}>
                <AppText variant="caption" secondary centered>
                    {formatPeriod(period)}
                </AppText>
                <AppText variant="title" centered numberOfLines={1} adjustsFontSizeToFit>
                    {title ?? '–'}
                </AppText>
            </View>
            <IconButton
                {...buttonProps}
                icon="chevron-right"
                label={t('common.period.later')}
                onPress={() => onChange(addDaysToDate(period.to, 1))}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    button: { borderRadius: radii.input },
    text: { flex: 1 },
});
