import { matchesSearch } from '@chalkline/domain/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { NoResults } from '../../components/NoResults';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useChannels } from '../../hooks/useChannels';
import { ChannelCard } from './ChannelCard';
import { ChannelMenu } from './ChannelMenu';

function NoProjectChats() {
    const { t } = useTranslation();
    return <EmptyState icon="message-circle" title={t('chatList.empty.title')} message={t('chatList.empty.message')} />;
}

export function ChatListScreen() {
    const { t } = useTranslation();
    const query = useChannels();
    const [searchText, setSearchText] = useState('');
    const [menuChannel, setMenuChannel] = useState(null);
    const channels = query.data ?? [];
    const isSearching = searchText !== '';
    const hasProjectChannels = channels.some(({ projectId }) => projectId);
    const hasOnlyOrganizationChannel = channels.length > 0 && !hasProjectChannels;

    return (
        <Screen>
            <Header leading="none" title={t('common.tabs.Chat')}>
                {(hasProjectChannels || isSearching) && (
                    <SearchField placeholder={t('chatList.search')} value={searchText} onChangeText={setSearchText} />
                )}
            </Header>
            <RecordList
                query={query}
                items={channels.filter(({ name }) => matchesSearch(searchText, [name]))}
                renderItem={(channel) => <ChannelCard channel={channel} onLongPress={() => setMenuChannel(channel)} />}
                emptyState={isSearching && <NoResults onReset={() => setSearchText('')} />}
                ListFooterComponent={hasOnlyOrganizationChannel && !isSearching ? NoProjectChats : null}
            />
            {menuChannel && <ChannelMenu channel={menuChannel} onClose={() => setMenuChannel(null)} />}
        </Screen>
    );
}
