import { countFilterCriteria } from '@chalkline/domain/defectFilters';
import { MAX_NAME_LENGTH } from '@chalkline/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../components/Pill';
import { SearchField } from '../../components/SearchField';
import { radii, spacing } from '../../constants/theme';
import { useDefectFilterOptions } from '../../hooks/useDefects';
import { joinDetails } from '../../utils/text';
import { DefectFilterSheet } from './DefectFilterSheet';

export function DefectToolbar({ projectId, filter, onChange }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: options } = useDefectFilterOptions(projectId);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const criteriaCount = countFilterCriteria(filter);
    // The pills give their width to the search text.
    const isSearching = filter.searchText !== '';

    return (
        <View style={styles.row}>
            <SearchField
                outlined
                placeholder={t('defects.filter.search')}
                maxLength={MAX_NAME_LENGTH}
                value={filter.searchText}
                onChangeText={(searchText) => onChange({ ...filter, searchText })}
                style={styles.search}
            />
            <Pill
                icon="sliders"
                label={joinDetails([t('defects.filter.title'), criteriaCount])}
                hidesLabel={isSearching}
                isSelected={criteriaCount > 0}
                onPress={() => setIsSheetOpen(true)}
            />
            <Pill
                icon="map"
                label={t('defects.filter.plan')}
                hidesLabel={isSearching}
                onPress={() => navigation.navigate('Plan', { projectId, filter })}
            />
            {isSheetOpen && options && (
                <DefectFilterSheet
                    options={options}
                    filter={filter}
                    onChange={onChange}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    search: { flex: 1, borderRadius: radii.pill },
});
