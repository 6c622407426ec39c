import { canLeadProjects } from '@chalkline/domain/permissions/roles';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { TeamSection } from '../team/TeamSection';
import { RequestsSection } from '../timeRequests/RequestsSection';
import { WeekSection } from './WeekSection';

function MyWeekSection({ renderHeader }) {
    return <WeekSection userId={useCurrentUser().id} renderHeader={renderHeader} />;
}

const SECTIONS = { week: MyWeekSection, requests: RequestsSection, team: TeamSection };

export function TimeScreen({ route, navigation }) {
    const { t } = useTranslation();
    const hasTeam = canLeadProjects(useCurrentUser());
    const sectionNames = Object.keys(SECTIONS).filter((name) => name !== 'team' || hasTeam);
    const sectionName = sectionNames.find((name) => name === route.params?.section) ?? 'week';
    const Section = SECTIONS[sectionName];

    const renderHeader = (headerProps) => (
        <Header
            leading="none"
            title={t('common.tabs.Time')}
            actions={
                <Button
                    compact
                    variant="white"
                    icon="plus"
                    label={t('time.request')}
                    onPress={() => navigation.navigate('TimeRequest', {})}
                />
            }
            {...headerProps}
        >
            <SegmentedTabs
                tabs={sectionNames.map((name) => ({ value: name, label: t(`time.sections.${name}`) }))}
                value={sectionName}
                onChange={(section) => navigation.setParams({ section })}
            />
        </Header>
    );

    return <Section renderHeader={renderHeader} />;
}
