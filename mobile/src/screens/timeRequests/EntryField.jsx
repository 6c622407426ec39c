import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormField } from '../../components/form/FormField';
import { Icon } from '../../components/Icon';
import { IconText } from '../../components/IconText';
import { ListRow } from '../../components/ListRow';
import { SelectBox } from '../../components/SelectBox';
import { Sheet } from '../../components/Sheet';
import { colors } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/text';
import { useEntryTexts } from '../time/useEntryTexts';

function EntryRow({ entry, isSelected, onPress }) {
    const { formatRelativeDate } = useFormatters();
    const { title, timeText, date } = useEntryTexts(entry);
    return (
        <ListRow
            aria-selected={isSelected}
            icon={entry.kind === 'absence' ? 'sun' : 'clock'}
            tone={entry.kind === 'absence' ? 'violet' : 'blue'}
            title={joinDetails([formatRelativeDate(date), timeText])}
            subtitle={title}
            trailing={isSelected && <Icon name="check" color={colors.primary} />}
            onPress={onPress}
        />
    );
}

function SelectedEntryBox({ entry, ...boxProps }) {
    const { formatRelativeDate } = useFormatters();
    const { title, date } = useEntryTexts(entry);
    return <SelectBox text={joinDetails([formatRelativeDate(date), title])} {...boxProps} />;
}

/** Chooses the entry to correct. `onSelect(entry)` sets the form's values. */
export function EntryField({ control, entries, selectedEntry, onSelect }) {
    const { t } = useTranslation();
    const [isPicking, setIsPicking] = useState(false);
    const label = t('timeRequests.form.entry');
    const placeholder = t('timeRequests.form.chooseEntry');
    const boxProps = { label, placeholder, icon: 'list', onPress: () => setIsPicking(true) };

    function selectEntry(entry) {
        setIsPicking(false);
        if (entry.id !== selectedEntry?.id) {
            onSelect(entry);
        }
    }

    return (
        <>
            <FormField
                control={control}
                name="entryId"
                label={label}
                hint={!selectedEntry && t('timeRequests.form.entryHint')}
                messages={{ required: t('timeRequests.form.entryRequired') }}
            >
                {({ hasError }) =>
                    selectedEntry ? (
                        <SelectedEntryBox entry={selectedEntry} {...boxProps} />
                    ) : (
                        <SelectBox hasError={hasError} {...boxProps} />
                    )
                }
            </FormField>
            {isPicking && (
                <Sheet title={placeholder} onClose={() => setIsPicking(false)}>
                    <View>
                        {entries.map((entry) => (
                            <EntryRow
                                key={entry.id}
                                entry={entry}
                                isSelected={entry.id === selectedEntry?.id}
                                onPress={() => selectEntry(entry)}
                            />
                        ))}
                    </View>
                    <IconText icon="info" variant="body" numberOfLines={4}>
                        {entries.length > 0 ? t('timeRequests.form.otherEntries') : t('timeRequests.form.noEntries')}
                    </IconText>
                </Sheet>
            )}
        </>
    );
}
