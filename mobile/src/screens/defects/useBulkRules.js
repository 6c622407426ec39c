import { isDefectTransition } from '@chalkline/domain/defects';
import { canEditDefect, canReassignDefect, canSetDefectStatus } from '@chalkline/domain/permissions/defects';
import { useProjects } from '../../hooks/useProjects';
import { useCurrentUser } from '../../hooks/useWorkspace';

function canCloseDefect(user, project, defect) {
    return canSetDefectStatus(user, project, defect, 'closed') && isDefectTransition(defect.status, 'closed');
}

const RULES_BY_ACTION = { reassign: canReassignDefect, dueDate: canEditDefect, close: canCloseDefect };
const ACTIONS = Object.keys(RULES_BY_ACTION);

/** Says which of the actions on a selection the current user can apply to which defects. */
export function useBulkRules() {
    const user = useCurrentUser();
    const { data: projects = [] } = useProjects();
    const getProject = (defect) => projects.find(({ id }) => id === defect.projectId);
    const canApply = (action, defect) => RULES_BY_ACTION[action](user, getProject(defect), defect);

    /** Returns the key of the reason why `action` cannot save `changes` to `defect`, or null if it can. */
    function getSkipReason(action, defect, { responsibleIds = [] }) {
        if (canApply(action, defect)) {
            return responsibleIds.every((id) => getProject(defect).memberIds.includes(id)) ? null : 'notMember';
        }
        if (defect.status === 'closed') {
            return 'closed';
        }
        return action === 'close' && defect.status !== 'ready_for_check' ? 'notReady' : 'forbidden';
    }

    return {
        getProject,
        canApply,
        getSkipReason,
        canChange: (defect) => ACTIONS.some((action) => canApply(action, defect)),
        listActions: (defects) => ACTIONS.filter((action) => defects.some((defect) => canApply(action, defect))),
    };
}
