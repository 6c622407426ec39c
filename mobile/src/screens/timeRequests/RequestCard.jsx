import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { IconTile } from '../../components/IconTile';
import { SyncCaption } from '../../components/SyncState';
import { spacing, tones } from '../../constants/theme';
import { joinDetails } from '../../utils/text';
import { ReviewOutcome } from '../approvals/ReviewOutcome';
import { ReviewStatusChip } from '../approvals/ReviewStatusChip';
import { REQUEST_TYPE_STYLES } from './requestStyles';
import { useRequestTexts } from './useRequestTexts';

export function RequestCard({ group }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { title, dateText, dayCountText, timeText } = useRequestTexts(group);
    const [request] = group.requests;
    return (
        <Card onPress={() => navigation.navigate('TimeRequestDetail', { requestId: request.id })} style={styles.card}>
            <View style={styles.row}>
                <IconTile {...REQUEST_TYPE_STYLES[request.type]} />
                <View style={styles.text}>
                    <View style={styles.row}>
                        <AppText variant="cardTitle" numberOfLines={1} style={styles.title}>
                            {title}
                        </AppText>
                        <ReviewStatusChip record={request} />
                    </View>
                    <AppText variant="caption" secondary>
                        {joinDetails([dateText, dayCountText ?? timeText])}
                    </AppText>
                    {Boolean(request.syncState) && <SyncCaption syncState={request.syncState} />}
                    {group.overlappingEntry && (
                        <IconText icon="alert-triangle" variant="chip" color={tones.orange.text}>
                            {t('timeRequests.overlap.label')}
                        </IconText>
                    )}
                </View>
            </View>
            {Boolean(request.reviewComment) && <ReviewOutcome record={request} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1, gap: 2 },
    title: { flex: 1 },
});
