import { getIdentifier } from '@chalkline/domain/users';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../constants/theme';
import { joinDetails } from '../../utils/text';
import { UserStatusChips } from './UserStatusChips';

export function UserCard({ user }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Card style={styles.card} onPress={() => navigation.navigate('UserDetail', { userId: user.id })}>
            <ListRow leading={<Avatar user={user} />} title={user.displayName} trailing={<Icon name="chevron-right" />}>
                <AppText variant="caption" secondary numberOfLines={1}>
                    {joinDetails([t(`common.roles.${user.role}`), getIdentifier(user)])}
                </AppText>
                <UserStatusChips user={user} />
            </ListRow>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: 0, paddingHorizontal: spacing.md },
});
