import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useUserLookup } from '../../hooks/useUsers';

export function AttendeeList({ appointment, project }) {
    const { t } = useTranslation();
    const attendees = appointment.attendeeIds.map(useUserLookup());
    return (
        <>
            <SectionHeader title={t('appointments.fields.attendeeIds')} />
            <RowGroup>
                {attendees.length === 0 && (
                    <ListRow
                        icon="users"
                        title={t('appointments.everyone')}
                        subtitle={t('appointments.personCount', { count: project.memberIds.length })}
                    />
                )}
                {attendees.map((user) => (
                    <ListRow
                        key={user.id}
                        leading={<Avatar user={user} size={40} />}
                        title={user.displayName}
                        subtitle={t(`common.roles.${user.role}`)}
                    />
                ))}
            </RowGroup>
        </>
    );
}
