import { DEFECT_STATUSES } from '@chalkline/domain/defects';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { colors, fonts, radii, spacing, tones } from '../../constants/theme';
import { STATUS_STYLES } from './defectStyles';

/** The count of each status. Tapping one toggles it as a filter. */
export function StatusCounts({ counts, selectedStatuses, onToggle }) {
    const { t } = useTranslation();
    return (
        <Card style={styles.card}>
            {DEFECT_STATUSES.map((status, index) => {
                const tone = tones[STATUS_STYLES[status].tone];
                const isSelected = selectedStatuses.includes(status);
                const label = t(`defects.shortStatus.${status}`);
                return (
                    <Fragment key={status}>
                        {index > 0 && <View style={styles.divider} />}
                        <Touchable
                            aria-label={`${label}: ${counts[status]}`}
                            aria-selected={isSelected}
                            onPress={() => onToggle(status)}
                            style={[styles.cell, isSelected && { backgroundColor: tone.fill }]}
                        >
                            <AppText variant="heading" color={tone.text} style={styles.count}>
                                {counts[status]}
                            </AppText>
                            <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.1}>
                                {label}
                            </AppText>
                        </Touchable>
                    </Fragment>
                );
            })}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', gap: 2, padding: spacing.xs },
    cell: { flex: 1, alignItems: 'center', paddingVertical: 7, borderRadius: radii.input },
    count: { fontFamily: fonts.bold, fontSize: 20 },
    divider: { width: 1, marginVertical: 6, backgroundColor: colors.divider },
});
