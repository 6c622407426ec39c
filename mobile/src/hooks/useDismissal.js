import { useAction } from './useAction';
import { useRecordQuery } from './useRecords';
import { useWorkspace } from './useWorkspace';

/** Remembers, until sign-out, that the user has hidden the hint `name`. `isVisible` is false while that loads. */
export function useDismissal(name) {
    const { records } = useWorkspace();
    const settingName = `dismissed/${name}`;
    const query = useRecordQuery({ name: settingName, read: () => records.getSetting(settingName) });
    const dismissal = useAction(async () => {
        await records.saveSetting(settingName, true);
        await query.refetch();
    });
    return { isVisible: query.data === null, dismissHint: () => dismissal.run() };
}
