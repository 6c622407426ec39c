import { isReviewed } from '@chalkline/domain/reviews';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { radii, spacing, tones } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserLookup } from '../../hooks/useUsers';
import { joinDetails } from '../../utils/text';

/** Who decided a time request or submission, when, and their comment. Renders nothing before the decision. */
export function ReviewOutcome({ record }) {
    const { t } = useTranslation();
    const { formatDateTime } = useFormatters();
    const getUser = useUserLookup();
    if (!isReviewed(record)) {
        return null;
    }
    const tone = record.status === 'approved' ? tones.green : tones.red;
    const decision = t(`approvals.outcome.${record.status}`, { name: getUser(record.reviewerId).displayName });
    return (
        <View style={[styles.box, { backgroundColor: tone.fill }]}>
            <AppText variant="chip" color={tone.text}>
                {joinDetails([decision, formatDateTime(record.reviewedAt)])}
            </AppText>
            {Boolean(record.reviewComment) && <AppText>{record.reviewComment}</AppText>}
        </View>
    );
}

const styles = StyleSheet.create({
    box: { gap: 2, padding: spacing.md, borderRadius: radii.input },
});
