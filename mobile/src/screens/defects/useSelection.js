import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';
import { toggleValue } from '../../utils/collections';
import { playTapHaptic } from '../../utils/feedback';

/** The state of a list's selection mode. Android's back button ends the mode. */
export function useSelection() {
    const [selectedIds, setSelectedIds] = useState(null);
    const isActive = selectedIds !== null;

    useFocusEffect(
        useCallback(() => {
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                setSelectedIds(null);
                return isActive;
            });
            return () => subscription.remove();
        }, [isActive]),
    );

    return {
        isActive,
        ids: selectedIds ?? [],
        setIds: setSelectedIds,
        hasId: (id) => isActive && selectedIds.includes(id),
        start: () => setSelectedIds([]),
        end: () => setSelectedIds(null),
        toggleId(id) {
            playTapHaptic();
            setSelectedIds((ids) => toggleValue(ids ?? [], id));
        },
    };
}
