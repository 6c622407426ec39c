import { isAnonymized } from '@chalkline/domain/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { spacing } from '../../constants/theme';
import { USER_FILTERS } from './userFilters';

const STATUS_STYLES = {
    anonymized: { icon: 'user-x', tone: 'gray' },
    disabled: { icon: 'slash', tone: 'gray' },
    invited: { icon: 'key', tone: 'violet' },
    deletionRequested: { icon: 'trash-2', tone: 'amber' },
};

function listStatuses(user) {
    if (isAnonymized(user)) {
        return ['anonymized'];
    }
    return [
        USER_FILTERS.disabled(user) && 'disabled',
        USER_FILTERS.invited(user) && 'invited',
        user.deletionRequestedAt && 'deletionRequested',
    ].filter(Boolean);
}

export function UserStatusChips({ user }) {
    const { t } = useTranslation();
    const statuses = listStatuses(user);
    return (
        statuses.length > 0 && (
            <View style={styles.row}>
                {statuses.map((status) => (
                    <Chip key={status} label={t(`users.status.${status}`)} {...STATUS_STYLES[status]} />
                ))}
            </View>
        )
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
