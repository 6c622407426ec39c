import { canManageTemplates } from '@chalkline/domain/permissions/templates';
import { matchesSearch } from '@chalkline/domain/search';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { NoResults } from '../../components/NoResults';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { useProjects } from '../../hooks/useProjects';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { NoProjectState } from '../projects/NoProjectState';
import { DraftCards } from './DraftCards';
import { useTemplateRows } from './useTemplateRows';

const SEARCH_THRESHOLD = 8;

function NoTemplates() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const canManage = canManageTemplates(useCurrentUser());
    const action = {
        icon: 'plus',
        label: t('forms.start.empty.adminAction'),
        onPress: () => navigation.navigate('Templates'),
    };
    return (
        <EmptyState
            icon="clipboard"
            title={t('forms.start.empty.title')}
            message={canManage ? t('forms.start.empty.adminMessage') : t('forms.start.empty.message')}
            action={canManage && action}
        />
    );
}

function TemplateRows({ rows }) {
    const { t } = useTranslation();
    const { data: projects } = useProjects();
    const [rowLimit, setRowLimit] = useState(SEARCH_THRESHOLD);
    if (projects?.every(({ status }) => status === 'completed')) {
        return <NoProjectState title={t('forms.start.noProject.title')} message={t('forms.start.noProject.message')} />;
    }
    return (
        <>
            <SectionHeader
                title={t('forms.start.title')}
                actionLabel={t('common.seeAll')}
                onAction={rows.length > rowLimit ? () => setRowLimit(Infinity) : undefined}
            />
            <RowGroup>
                {rows.slice(0, rowLimit).map(({ id, ...rowProps }) => (
                    <ListRow key={id} {...rowProps} />
                ))}
            </RowGroup>
        </>
    );
}

/** The user's drafts, and the templates that a form can start from. */
export function StartSection() {
    const { t } = useTranslation();
    const { query, rows } = useTemplateRows();
    const [searchText, setSearchText] = useState('');
    const isSearching = searchText !== '';
    const matchingRows = rows.filter(({ title }) => matchesSearch(searchText, [title]));
    return (
        <ScrollContent>
            {(isSearching || rows.length > SEARCH_THRESHOLD) && (
                <SearchField
                    outlined
                    placeholder={t('forms.start.search')}
                    value={searchText}
                    onChangeText={setSearchText}
                />
            )}
            {!isSearching && <DraftCards />}
            {matchingRows.length > 0 ? (
                <TemplateRows rows={matchingRows} />
            ) : (
                <QueryPlaceholder query={query}>
                    {isSearching ? <NoResults onReset={() => setSearchText('')} /> : <NoTemplates />}
                </QueryPlaceholder>
            )}
        </ScrollContent>
    );
}
