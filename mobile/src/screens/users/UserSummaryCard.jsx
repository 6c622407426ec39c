import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../constants/theme';
import { useOrganization } from '../../hooks/useWorkspace';
import { joinDetails } from '../../utils/text';
import { UserStatusChips } from './UserStatusChips';

export function UserSummaryCard({ user, onPress }) {
    const { t } = useTranslation();
    const organization = useOrganization();
    return (
        <Card lead style={styles.card}>
            <ListRow
                leading={<Avatar user={user} size={56} />}
                title={user.displayName}
                subtitle={joinDetails([t(`common.roles.${user.role}`), organization.name])}
                onPress={onPress}
            >
                <UserStatusChips user={user} />
            </ListRow>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: spacing.sm },
});
