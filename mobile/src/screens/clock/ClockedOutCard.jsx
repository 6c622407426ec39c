import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { SelectBox } from '../../components/SelectBox';
import { useClockIn, useClockState, useClockStore } from '../../hooks/useClock';
import { ProjectSheet } from '../projects/ProjectSheet';
import { LocationCheckNotice } from './LocationCheckNotice';
import { RoundButton } from './RoundButton';
import { CurrentDate, CurrentTime } from './TickingTexts';

export function ClockedOutCard({ projects, project }) {
    const { t } = useTranslation();
    const store = useClockStore();
    const clockIn = useClockIn();
    const isBusy = useClockState((state) => state.isLocating) || clockIn.isPending;
    const [isChoosing, setIsChoosing] = useState(false);
    return (
        <Card lead>
            <View>
                <CurrentDate />
                <CurrentTime />
            </View>
            <SelectBox
                icon="layers"
                label={t('projects.project')}
                text={project?.name}
                placeholder={t('projects.choose')}
                onPress={isBusy ? undefined : () => setIsChoosing(true)}
            />
            <RoundButton
                icon="log-in"
                label={t('clock.clockIn')}
                isBusy={isBusy}
                onPress={() => (project ? clockIn.run(project) : setIsChoosing(true))}
            />
            <LocationCheckNotice onRetry={clockIn.run} />
            {isChoosing && (
                <ProjectSheet
                    projects={projects}
                    selectedId={project?.id}
                    onSelect={({ id }) => store.setState({ selectedProjectId: id, refusal: null })}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </Card>
    );
}
