import { useAction } from './useAction';
import { useRecordQuery } from './useRecords';
import { useWorkspace } from './useWorkspace';

/** A preference that this phone keeps until sign-out. Returns `[value, saveValue]`; `value` is undefined at first. */
export function useSetting(name, defaultValue) {
    const { records } = useWorkspace();
    const { data, refetch } = useRecordQuery({
        name: 'setting',
        params: { name },
        read: async () => (await records.getSetting(name)) ?? defaultValue,
    });
    const save = useAction(async (value) => {
        await records.saveSetting(name, value);
        await refetch();
    });
    return [data, save.run];
}
