import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Header, LEAD_CARD_OVERLAP } from '../../components/Header';
import { LanguageSheet } from '../../components/LanguageSheet';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useCurrentUser, useOrganization } from '../../hooks/useWorkspace';
import { LANGUAGE_NAMES } from '../../i18n';
import { joinDetails } from '../../utils/text';
import { SyncStatusRow } from '../sync/SyncStatusRow';
import { SignOutSheet } from './SignOutSheet';

export function MoreScreen() {
    const { t, i18n } = useTranslation();
    const user = useCurrentUser();
    const organization = useOrganization();
    const [openSheet, setOpenSheet] = useState(null);
    const closeSheet = () => setOpenSheet(null);

    return (
        <Screen>
            <Header leading="none" title={t('common.tabs.More')} overlap={LEAD_CARD_OVERLAP} />
            <ScrollContent overlapsHeader>
                <Card lead>
                    <ListRow
                        leading={<Avatar user={user} size={56} />}
                        title={user.displayName}
                        subtitle={joinDetails([t(`common.roles.${user.role}`), organization.name])}
                    />
                </Card>
                <RowGroup>
                    <SyncStatusRow />
                    <ListRow
                        icon="globe"
                        title={t('common.language')}
                        subtitle={LANGUAGE_NAMES[i18n.language]}
                        onPress={() => setOpenSheet('language')}
                    />
                </RowGroup>
                <RowGroup>
                    <ListRow
                        icon="log-out"
                        tone="red"
                        title={t('auth.signOut.action')}
                        onPress={() => setOpenSheet('signOut')}
                    />
                </RowGroup>
            </ScrollContent>
            {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
            {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
        </Screen>
    );
}
