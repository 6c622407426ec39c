import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { tones } from '../../constants/theme';
import { describeError } from '../../i18n/errorText';
import { joinDetails } from '../../utils/text';

function describeRowError(t, { user, error }) {
    const fieldMessages = Object.entries(error.details.fields ?? {}).map(([field, code]) =>
        t([`userImport.rowErrors.${field}.${code}`, `errors.fields.${code}`], { value: user[field] }),
    );
    return fieldMessages.join(' ') || describeError(t, error);
}

export function PreviewRow({ row }) {
    const { t } = useTranslation();
    const { rowNumber, user, error } = row;
    const errorTone = error?.code === 'duplicate' ? 'amber' : 'red';
    const rowProps = {
        title: user.displayName || t('userImport.preview.noName'),
        subtitle: joinDetails([user.email, user.username]),
        trailing: (
            <AppText variant="chip" secondary>
                {t('userImport.preview.row', { rowNumber })}
            </AppText>
        ),
    };
    return (
        <RowGroup>
            {error ? (
                <ListRow {...rowProps} icon="alert-circle" tone={errorTone}>
                    <AppText variant="chip" color={tones[errorTone].text}>
                        {describeRowError(t, row)}
                    </AppText>
                </ListRow>
            ) : (
                <ListRow {...rowProps} leading={<Avatar user={user} />}>
                    <AppText variant="chip">
                        {joinDetails([t(`common.roles.${user.role}`), user.personnelNumber])}
                    </AppText>
                </ListRow>
            )}
        </RowGroup>
    );
}
