import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';

const SCOPES = {
    erased: { tone: 'red', icons: { account: 'user', messages: 'message-circle', personal: 'map-pin' } },
    kept: { tone: 'gray', icons: { hours: 'clock', records: 'clipboard' } },
};

/** Lists the kinds of data that a deletion leaves 'erased' or 'kept'. */
export function DeletionScope({ scope }) {
    const { t } = useTranslation();
    const { tone, icons } = SCOPES[scope];
    return (
        <>
            <SectionHeader title={t(`deletion.${scope}.title`)} />
            <RowGroup>
                {Object.entries(icons).map(([kind, icon]) => (
                    <ListRow
                        key={kind}
                        icon={icon}
                        tone={tone}
                        title={t(`deletion.${scope}.${kind}.title`)}
                        subtitle={t(`deletion.${scope}.${kind}.hint`)}
                    />
                ))}
            </RowGroup>
        </>
    );
}
