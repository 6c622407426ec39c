import { FILE_KINDS } from '@chalkline/domain/fileItems';
import { MAX_NAME_LENGTH } from '@chalkline/domain/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { SearchField } from '../../components/SearchField';
import { radii } from '../../constants/theme';

export const EMPTY_FILE_FILTER = { kind: null, searchText: '' };

export function FileFilters({ filter, onChange }) {
    const { t } = useTranslation();
    return (
        <>
            <SearchField
                outlined
                placeholder={t('files.search')}
                maxLength={MAX_NAME_LENGTH}
                value={filter.searchText}
                onChangeText={(searchText) => onChange({ ...filter, searchText })}
                style={styles.search}
            />
            <PillRow>
                {[null, ...FILE_KINDS].map((kind) => (
                    <Pill
                        key={kind ?? 'all'}
                        label={t(`files.filters.${kind ?? 'all'}`)}
                        isSelected={kind === filter.kind}
                        onPress={() => onChange({ ...filter, kind })}
                    />
                ))}
            </PillRow>
        </>
    );
}

const styles = StyleSheet.create({
    search: { borderRadius: radii.pill },
});
