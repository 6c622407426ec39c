import { matchesSearch } from '@chalkline/domain/search';
import { isTimeZone } from '@chalkline/domain/users';
import { TZDate } from '@date-fns/tz';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ErrorState } from '../../components/ErrorState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { SelectBox } from '../../components/SelectBox';
import { Sheet } from '../../components/Sheet';
import { Shimmer, SkeletonBlock } from '../../components/Skeleton';
import { colors } from '../../constants/theme';
import { useTimeZones } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { joinDetails } from '../../utils/text';

const MAX_VISIBLE_COUNT = 20;

function getRegion(timeZone) {
    return timeZone.split('/')[0];
}

function getCity(timeZone) {
    return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

/** The selected zone comes first, then the others of its region. Zones that this phone does not know are omitted. */
function searchTimeZones(timeZones, selectedZone, searchText) {
    const regionZones = timeZones.filter((timeZone) => getRegion(timeZone) === getRegion(selectedZone));
    return [...new Set([selectedZone, ...regionZones, ...timeZones])]
        .filter((timeZone) => matchesSearch(searchText, [timeZone]))
        .slice(0, MAX_VISIBLE_COUNT)
        .filter(isTimeZone);
}

function TimeZoneList({ value, onSelect }) {
    const { t } = useTranslation();
    const { applyPattern } = useFormatters();
    const now = useNow();
    const query = useTimeZones();
    const [searchText, setSearchText] = useState('');

    if (query.isError) {
        return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    if (query.isPending) {
        return (
            <Shimmer>
                <SkeletonBlock height={48} />
                <SkeletonBlock height={240} />
            </Shimmer>
        );
    }
    const matches = searchTimeZones(query.data, value, searchText);
    return (
        <>
            <SearchField
                outlined
                placeholder={t('account.timeZone.search')}
                value={searchText}
                onChangeText={setSearchText}
            />
            <View>
                {matches.map((timeZone) => (
                    <ListRow
                        key={timeZone}
                        role="radio"
                        aria-label={getCity(timeZone)}
                        aria-checked={timeZone === value}
                        title={getCity(timeZone)}
                        subtitle={joinDetails([
                            getRegion(timeZone),
                            t('account.timeZone.localTime', { time: applyPattern(new TZDate(now, timeZone), 'time') }),
                        ])}
                        trailing={timeZone === value && <Icon name="check" color={colors.primary} />}
                        onPress={() => onSelect(timeZone)}
                    />
                ))}
                {matches.length === 0 && (
                    <AppText variant="cardTitle" centered>
                        {t('common.noResults.title')}
                    </AppText>
                )}
            </View>
            <AppText variant="caption" secondary centered>
                {t('account.timeZone.searchHint')}
            </AppText>
        </>
    );
}

export function TimeZoneInput({ value, onChange, hasError }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const label = t('account.timeZone.label');

    function selectTimeZone(timeZone) {
        onChange(timeZone);
        setIsOpen(false);
    }

    return (
        <>
            <SelectBox
                label={label}
                icon="clock"
                text={getCity(value)}
                hasError={hasError}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet title={label} onClose={() => setIsOpen(false)}>
                    <TimeZoneList value={value} onSelect={selectTimeZone} />
                </Sheet>
            )}
        </>
    );
}
