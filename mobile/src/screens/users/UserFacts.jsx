import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';

const FIELD_ICONS = { email: 'mail', username: 'user', personnelNumber: 'hash' };

export function UserFacts({ user }) {
    const { t } = useTranslation();
    const filledFields = Object.keys(FIELD_ICONS).filter((field) => user[field]);
    return (
        <RowGroup>
            {filledFields.map((field) => (
                <ListRow
                    key={field}
                    icon={FIELD_ICONS[field]}
                    tone="gray"
                    title={user[field]}
                    subtitle={t(`users.fields.${field}`)}
                />
            ))}
        </RowGroup>
    );
}
