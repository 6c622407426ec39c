import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { SelectBox } from '../../components/SelectBox';
import { useClockIn, useClockState, useClockStore } from '../../hooks/useClock';
import { ProjectSheet } from '../projects/ProjectSheet';
import { LocationCheckNotice } from './LocationCheckNotice';
import { RoundButton } from './RoundButton';
import { CurrentDate, CurrentTime } from './TickingTexts';

const TALL_SCREEN_HEIGHT = 740;

export function ClockedOutCard({ projects, project }) {
    const { t } = useTranslation();
    const store = useClockStore();
    const clockIn = useClockIn();
    const isBusy = useClockState((state) => state.isLocating) || clockIn.isPending;
    const hasRefusal = useClockState((state) => state.refusal !== null);
    // On a short screen, a refusal and its buttons need the room of the date and time.
    const showsTime = useWindowDimensions().height >= TALL_SCREEN_HEIGHT || !hasRefusal;
    // Null, 'select', or 'clockIn' when the choice completes a clock-in.
    const [sheetPurpose, setSheetPurpose] = useState(null);

    function selectProject(selectedProject) {
        store.setState({ selectedProjectId: selectedProject.id, refusal: null });
        if (sheetPurpose === 'clockIn') {
            clockIn.run(selectedProject);
        }
    }

    return (
        <Card lead>
            {showsTime && (
                <View>
                    <CurrentDate />
                    <CurrentTime />
                </View>
            )}
            <SelectBox
                icon="layers"
                label={t('projects.project')}
                text={project?.name}
                placeholder={t('projects.choose')}
                onPress={isBusy ? undefined : () => setSheetPurpose('select')}
            />
            <RoundButton
                icon="log-in"
                label={t('clock.clockIn')}
                isBusy={isBusy}
                onPress={() => (project ? clockIn.run(project) : setSheetPurpose('clockIn'))}
            />
            <LocationCheckNotice onRetry={clockIn.run} />
            {sheetPurpose && (
                <ProjectSheet
                    projects={projects}
                    selectedId={project?.id}
                    onSelect={selectProject}
                    onClose={() => setSheetPurpose(null)}
                />
            )}
        </Card>
    );
}
