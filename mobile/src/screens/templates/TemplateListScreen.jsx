import { canManageTemplates } from '@chalkline/domain/permissions/templates';
import { matchesSearch } from '@chalkline/domain/search';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/FloatingButton';
import { Header } from '../../components/Header';
import { NoResults } from '../../components/NoResults';
import { RecordGate } from '../../components/RecordGate';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SummaryCard } from '../../components/SummaryCard';
import { useTemplates } from '../../hooks/useTemplates';
import { useCurrentUser, useSyncState } from '../../hooks/useWorkspace';
import { StarterGallery } from './StarterGallery';
import { TemplateCard } from './TemplateCard';
import { TemplateMenu } from './TemplateMenu';

const SEARCH_THRESHOLD = 5;

function TemplateList({ query }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const hasSynced = useSyncState((state) => state.lastSyncAt !== null);
    const [searchText, setSearchText] = useState('');
    const [menuTemplate, setMenuTemplate] = useState(null);
    const templates = query.data;
    const activeCount = templates.filter(({ active }) => active).length;
    const isSearching = searchText !== '';

    const emptyState = isSearching ? (
        <NoResults onReset={() => setSearchText('')} />
    ) : (
        <SummaryCard icon="clipboard" title={t('templates.empty.title')} message={t('templates.empty.message')} />
    );

    return (
        <Screen>
            <Header
                title={t('templates.title')}
                subtitle={hasSynced && t('templates.activeCount', { count: activeCount })}
            >
                {templates.length > SEARCH_THRESHOLD && (
                    <SearchField placeholder={t('templates.search')} value={searchText} onChangeText={setSearchText} />
                )}
            </Header>
            <RecordList
                query={query}
                items={templates.filter(({ name }) => matchesSearch(searchText, [name]))}
                bottomClearance={FLOATING_BUTTON_CLEARANCE}
                renderItem={(template) => (
                    <TemplateCard template={template} onOpenMenu={() => setMenuTemplate(template)} />
                )}
                emptyState={emptyState}
                ListFooterComponent={hasSynced && !isSearching ? <StarterGallery templates={templates} /> : null}
            />
            {!isSearching && (
                <FloatingButton
                    icon="plus"
                    label={t('templates.new')}
                    onPress={() => navigation.navigate('TemplateEditor')}
                />
            )}
            {menuTemplate && <TemplateMenu template={menuTemplate} onClose={() => setMenuTemplate(null)} />}
        </Screen>
    );
}

export function TemplateListScreen() {
    const { t } = useTranslation();
    const query = useTemplates();
    return (
        <RecordGate query={query} title={t('templates.title')} isPermitted={canManageTemplates(useCurrentUser())}>
            {() => <TemplateList query={query} />}
        </RecordGate>
    );
}
