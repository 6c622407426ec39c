import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { useRefusedEntries } from '../../hooks/useTimeEntries';
import { joinDetails } from '../../utils/text';
import { RefusedEntryActions } from '../time/RefusedEntryActions';
import { useEntryTexts } from '../time/useEntryTexts';

function RefusedEntryCard({ entry }) {
    const { t } = useTranslation();
    const { formatRelativeDate } = useFormatters();
    const { title, timeText, date } = useEntryTexts(entry);
    return (
        <Card>
            <View>
                <SectionHeader title={t('clock.refused.title')} />
                <AppText variant="caption" secondary>
                    {joinDetails([title, `${formatRelativeDate(date)} ${timeText}`])}
                </AppText>
            </View>
            <RefusedEntryActions entry={entry} />
        </Card>
    );
}

export function RefusedEntries() {
    const { data: entries = [] } = useRefusedEntries();
    return entries.map((entry) => <RefusedEntryCard key={entry.id} entry={entry} />);
}
