import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchField } from '../../components/SearchField';
import { useChannel } from '../../hooks/useChannels';
import { useMessageSearch } from '../../hooks/useMessages';
import { useUserLookup } from '../../hooks/useUsers';
import { SearchHitCard } from './SearchHitCard';

export function ChatSearchScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { channelId } = route.params;
    const { data: channel } = useChannel(channelId);
    const getUser = useUserLookup();
    const [searchText, setSearchText] = useState('');
    const query = useMessageSearch(channelId, searchText);

    const noResults = (
        <EmptyState
            icon="search"
            title={t('common.noResults.title')}
            message={t('chat.search.noResults')}
            action={{ label: t('common.noResults.action'), icon: 'x', onPress: () => setSearchText('') }}
        />
    );

    return (
        <Screen>
            <Header title={t('chat.search.title')} subtitle={channel?.name}>
                <SearchField
                    autoFocus
                    value={searchText}
                    onChangeText={setSearchText}
                    placeholder={t('chat.search.placeholder')}
                />
            </Header>
            {searchText.trim() === '' ? (
                <ScrollContent>
                    <EmptyState icon="search" title={t('chat.search.promptTitle')} message={t('chat.search.prompt')} />
                </ScrollContent>
            ) : (
                <RecordList
                    query={query}
                    emptyState={noResults}
                    renderItem={(message) => (
                        <SearchHitCard
                            message={message}
                            sender={getUser(message.senderId)}
                            searchText={searchText}
                            onPress={() => navigation.popTo('ChatThread', { channelId, messageId: message.id })}
                        />
                    )}
                />
            )}
        </Screen>
    );
}
