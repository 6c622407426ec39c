import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { useBreakToggle, useClockState, useProjectSwitch } from '../../hooks/useClock';
import { ProjectSheet } from '../projects/ProjectSheet';
import { ClockOutSheet } from './ClockOutSheet';
import { LocationCheckNotice } from './LocationCheckNotice';
import { OpenEntryCaption, OpenEntryChip } from './OpenEntryLabels';
import { RoundButton } from './RoundButton';
import { Stopwatch } from './TickingTexts';

export function ClockedInCard({ entry, status, projects }) {
    const { t } = useTranslation();
    const isOnBreak = status === 'onBreak';
    const breakToggle = useBreakToggle(isOnBreak);
    const projectSwitch = useProjectSwitch();
    const isLocating = useClockState((state) => state.isLocating);
    const [openSheet, setOpenSheet] = useState(null);
    const closeSheet = () => setOpenSheet(null);
    const otherProjects = projects.filter(({ id }) => id !== entry.projectId);

    const clockOutAction = { icon: 'log-out', label: t('clock.clockOut'), onPress: () => setOpenSheet('clockOut') };
    const breakAction = { icon: 'coffee', label: t('clock.startBreak'), onPress: breakToggle.run };
    const resumeAction = { icon: 'play', label: t('clock.resume'), onPress: breakToggle.run };

    return (
        <Card lead>
            <View style={styles.state}>
                <OpenEntryChip entry={entry} status={status} />
                <Stopwatch entry={entry} isPaused={isOnBreak} />
                <OpenEntryCaption entry={entry} status={status} centered />
            </View>
            <RoundButton {...(isOnBreak ? resumeAction : clockOutAction)} />
            <LocationCheckNotice onRetry={projectSwitch.run} />
            <ButtonRow>
                <Button variant="secondary" {...(isOnBreak ? clockOutAction : breakAction)} />
                {otherProjects.length > 0 && (
                    <Button
                        variant="secondary"
                        icon="repeat"
                        label={t('clock.switchProject')}
                        isBusy={isLocating || projectSwitch.isPending}
                        onPress={() => setOpenSheet('project')}
                    />
                )}
            </ButtonRow>
            {openSheet === 'project' && (
                <ProjectSheet projects={otherProjects} onSelect={projectSwitch.run} onClose={closeSheet} />
            )}
            {openSheet === 'clockOut' && <ClockOutSheet entry={entry} onClose={closeSheet} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    state: { alignItems: 'center', gap: 2 },
});
