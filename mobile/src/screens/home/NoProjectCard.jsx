import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SummaryCard } from '../../components/SummaryCard';
import { useOrganization } from '../../hooks/useWorkspace';

export function NoProjectCard() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const organization = useOrganization();
    return (
        <SummaryCard icon="layers" title={t('home.noProject.title')} message={t('home.noProject.message')}>
            <Button
                variant="secondary"
                icon="message-circle"
                label={t('home.noProject.action')}
                onPress={() => navigation.navigate('ChatThread', { channelId: organization.id })}
            />
        </SummaryCard>
    );
}
