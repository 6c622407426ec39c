import { canManageTemplates } from '@chalkline/domain/permissions/templates';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { StartSection } from './StartSection';
import { SubmissionList } from './SubmissionList';

/** The route's `section` is 'start' or 'submissions'. */
export function FormsScreen({ route, navigation }) {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const section = route.params?.section === 'submissions' ? 'submissions' : 'start';
    const selectSection = (value) => navigation.setParams({ section: value });
    const tabs = [
        { value: 'start', label: t('forms.sections.start') },
        { value: 'submissions', label: t('forms.sections.submissions') },
    ];
    const templatesButton = (
        <Button
            compact
            variant="white"
            icon="sliders"
            label={t('forms.templates')}
            onPress={() => navigation.navigate('Templates')}
        />
    );
    const emptyState = (
        <EmptyState
            icon="send"
            title={t('forms.list.emptyTitle')}
            message={t('forms.list.emptyMessage')}
            action={{ icon: 'clipboard', label: t('forms.start.title'), onPress: () => selectSection('start') }}
        />
    );
    return (
        <Screen>
            <Header leading="none" title={t('common.tabs.Forms')} actions={canManageTemplates(user) && templatesButton}>
                <SegmentedTabs tabs={tabs} value={section} onChange={selectSection} />
            </Header>
            {section === 'start' ? <StartSection /> : <SubmissionList emptyState={emptyState} />}
        </Screen>
    );
}
