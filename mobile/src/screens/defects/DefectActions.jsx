import { STATUSES_WITH_COMMENT } from '@chalkline/domain/defectHistory';
import { canSetDefectStatus } from '@chalkline/domain/permissions/defects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useDefectProgress } from '../../hooks/useDefectProgress';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { showSuccess } from '../../utils/feedback';

// The last target is the main button.
const OFFERED_TARGETS = {
    open: ['in_progress', 'ready_for_check'],
    in_progress: ['ready_for_check'],
    ready_for_check: ['open', 'closed'],
    closed: ['open'],
};

const TARGET_BUTTONS = {
    open: { icon: 'rotate-ccw', variant: 'secondary' },
    in_progress: { icon: 'tool', variant: 'secondary' },
    ready_for_check: { icon: 'eye' },
    closed: { icon: 'check' },
};

export function DefectActions({ defect, project }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const user = useCurrentUser();
    const saveProgress = useDefectProgress();
    const targets = OFFERED_TARGETS[defect.status].filter((status) =>
        canSetDefectStatus(user, project, defect, status),
    );

    const setStatus = useAction(async (status) => {
        if (STATUSES_WITH_COMMENT.includes(status)) {
            navigation.navigate('DefectComment', { defectId: defect.id, status });
            return;
        }
        await saveProgress(defect, { status });
        showSuccess(t(`defects.statusSaved.${status}`));
    });

    return (
        targets.length > 0 && (
            <BottomBar>
                {targets.map((status) => (
                    <Button
                        key={status}
                        label={t(`defects.actions.${status}`)}
                        onPress={() => setStatus.run(status)}
                        {...TARGET_BUTTONS[status]}
                    />
                ))}
            </BottomBar>
        )
    );
}
