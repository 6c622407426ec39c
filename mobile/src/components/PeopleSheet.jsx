import { matchesSearch } from '@chalkline/domain/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toggleValue } from '../utils/collections';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { CheckMark } from './CheckMark';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const SEARCH_THRESHOLD = 6;
const MAX_VISIBLE_COUNT = 60;

/** Picks several of `users`. Each tap calls `onChange` with the new ids. */
export function PeopleSheet({ title, users, selectedIds, onChange, onClose }) {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState('');
    const matches = users.filter((user) => matchesSearch(searchText, [user.displayName]));

    return (
        <Sheet title={title} closeLabel={t('common.done')} onClose={onClose}>
            {users.length > SEARCH_THRESHOLD && (
                <SearchField
                    outlined
                    placeholder={t('common.searchPeople')}
                    value={searchText}
                    onChangeText={setSearchText}
                />
            )}
            <View>
                {matches.slice(0, MAX_VISIBLE_COUNT).map((user) => (
                    <ListRow
                        key={user.id}
                        role="checkbox"
                        aria-label={user.displayName}
                        aria-checked={selectedIds.includes(user.id)}
                        leading={<Avatar user={user} size={40} />}
                        title={user.displayName}
                        subtitle={t(`common.roles.${user.role}`)}
                        trailing={<CheckMark isChecked={selectedIds.includes(user.id)} />}
                        onPress={() => onChange(toggleValue(selectedIds, user.id))}
                    />
                ))}
            </View>
            {matches.length === 0 && (
                <AppText secondary centered>
                    {t('common.noResults.title')}
                </AppText>
            )}
            {matches.length > MAX_VISIBLE_COUNT && (
                <AppText secondary centered>
                    {t('common.searchForMore')}
                </AppText>
            )}
        </Sheet>
    );
}
