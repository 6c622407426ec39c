import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { ApprovalCard } from '../approvals/ApprovalCard';
import { OverlapWarning } from './OverlapWarning';
import { REQUEST_TYPE_STYLES } from './requestStyles';
import { RequestTimes } from './RequestTimes';
import { useRequestTexts } from './useRequestTexts';

export function RequestApprovalCard({ group }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { dateText, dayCountText } = useRequestTexts(group);
    const [{ id, type, reason }] = group.requests;
    return (
        <ApprovalCard
            collection="timeRequests"
            records={group.requests}
            isApprovable={!group.overlappingEntry}
            dateText={dayCountText ?? dateText}
            chip={{ label: t(`timeRequests.types.${type}`), ...REQUEST_TYPE_STYLES[type] }}
        >
            <Touchable
                accessibilityHint={t('time.entry.viewRequest')}
                onPress={() => navigation.navigate('TimeRequestDetail', { requestId: id })}
                style={styles.body}
            >
                <RequestTimes group={group} />
                {Boolean(reason) && (
                    <AppText secondary numberOfLines={4}>
                        {reason}
                    </AppText>
                )}
            </Touchable>
            {group.overlappingEntry && <OverlapWarning entry={group.overlappingEntry} />}
        </ApprovalCard>
    );
}

const styles = StyleSheet.create({
    body: { gap: spacing.md },
});
