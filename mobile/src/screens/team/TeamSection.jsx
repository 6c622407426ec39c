import { getMonth, getWeek } from '@chalkline/domain/periods';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LEAD_CARD_OVERLAP } from '../../components/Header';
import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SummaryCard } from '../../components/SummaryCard';
import { spacing } from '../../constants/theme';
import { useTeamHours, useTeamMembers } from '../../hooks/useTeamHours';
import { useSyncState } from '../../hooks/useWorkspace';
import { PeriodStepper } from '../time/PeriodStepper';
import { usePeriod } from '../time/usePeriod';
import { TeamMemberCard } from './TeamMemberCard';

const PERIOD_GETTERS = { week: getWeek, month: getMonth };

function TeamSummary({ period, isCurrent, onChange }) {
    const { t } = useTranslation();
    const { data: members } = useTeamMembers(period);
    const hasSynced = useSyncState((state) => state.lastSyncAt !== null);
    const isLoaded = hasSynced && Boolean(members);
    return (
        <Card lead style={styles.card}>
            <PeriodStepper
                period={period}
                title={isLoaded ? t('team.people', { count: members.length }) : null}
                onChange={onChange}
            />
            {isLoaded && isCurrent && (
                <AppText variant="caption" secondary centered>
                    {t('team.clockedIn', { count: members.filter(({ openEntryId }) => openEntryId).length })}
                </AppText>
            )}
        </Card>
    );
}

export function TeamSection({ renderHeader }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [unit, setUnit] = useState('week');
    const { period, date, isCurrent, selectDate } = usePeriod(PERIOD_GETTERS[unit]);
    const query = useTeamHours(period);

    const header = (
        <>
            <TeamSummary period={period} isCurrent={isCurrent} onChange={selectDate} />
            <View style={styles.toolbar}>
                <PillRow wrap>
                    {Object.keys(PERIOD_GETTERS).map((name) => (
                        <Pill
                            key={name}
                            label={t(`team.units.${name}`)}
                            isSelected={name === unit}
                            onPress={() => setUnit(name)}
                        />
                    ))}
                </PillRow>
                <Pill
                    icon="share"
                    label={t('team.timesheet.title')}
                    onPress={() => navigation.navigate('Timesheet', { from: period.from, to: period.to })}
                />
            </View>
        </>
    );

    return (
        <Screen>
            {renderHeader({ overlap: LEAD_CARD_OVERLAP })}
            <RecordList
                overlapsHeader
                query={query}
                header={header}
                renderItem={(member) => <TeamMemberCard member={member} date={date} />}
                emptyState={
                    <SummaryCard icon="users" title={t('team.empty.title')} message={t('team.empty.message')} />
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.xs },
    toolbar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
});
