import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useFormatters } from '../hooks/useFormatters';
import { groupItemsBy } from '../utils/collections';
import { RecordList } from './RecordList';
import { SectionHeader } from './SectionHeader';

/** A RecordList with a heading for each day. `getDate(record)` returns the `YYYY-MM-DD` day of a record. */
export function DatedList({ query, getDate, renderItem, ...listProps }) {
    const { formatRelativeDate } = useFormatters();
    const groups = [...groupItemsBy(query.data ?? [], getDate)];
    const datesByFirstId = new Map(groups.map(([date, [firstRecord]]) => [firstRecord.id, date]));
    return (
        <RecordList
            query={query}
            renderItem={(record) => (
                <View style={styles.item}>
                    {datesByFirstId.has(record.id) && (
                        <SectionHeader title={formatRelativeDate(datesByFirstId.get(record.id))} />
                    )}
                    {renderItem(record)}
                </View>
            )}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    item: { gap: spacing.sm },
});
