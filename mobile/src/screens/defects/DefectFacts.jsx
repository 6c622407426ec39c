import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconText } from '../../components/IconText';
import { colors, spacing } from '../../constants/theme';
import { useUserLookup } from '../../hooks/useUsers';
import { joinDetails } from '../../utils/text';
import { PlanExcerpt } from '../plans/PlanExcerpt';
import { DefectChips } from './DefectChips';
import { DueDate } from './DueDate';

const FACT_PROPS = { variant: 'body', color: colors.text, iconColor: colors.secondaryText, numberOfLines: 3 };

export function DefectFacts({ defect }) {
    const getUser = useUserLookup();
    const location = joinDetails([defect.locationNote, defect.trade]);
    return (
        <Card style={styles.card}>
            <DefectChips defect={defect} />
            <View>
                <AppText variant="heading" selectable>
                    {defect.title}
                </AppText>
                {defect.description !== '' && (
                    <AppText secondary selectable>
                        {defect.description}
                    </AppText>
                )}
            </View>
            <Divider />
            <View style={styles.row}>
                <View style={styles.facts}>
                    <IconText icon="users" {...FACT_PROPS}>
                        {defect.responsibleIds.map((id) => getUser(id).displayName).join(', ')}
                    </IconText>
                    <DueDate defect={defect} {...FACT_PROPS} />
                    {location !== '' && (
                        <IconText icon="map-pin" {...FACT_PROPS}>
                            {location}
                        </IconText>
                    )}
                </View>
                <PlanExcerpt defect={defect} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 10 },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    facts: { flex: 1, gap: spacing.sm },
});
