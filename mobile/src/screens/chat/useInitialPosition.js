import { useEffect, useEffectEvent, useState } from 'react';

const SETTLE_DELAY_MS = 200;

/**
 * Returns true once the list is at its initial `index`, or at its end without one. For its first 100 ms, FlashList
 * repeats scrolls to offsets from estimated row heights, and an outdated one can come last.
 */
export function useInitialPosition(listRef, index) {
    const [isPositioned, setIsPositioned] = useState(false);

    const scrollToMeasuredOffset = useEffectEvent(() => {
        const list = listRef.current;
        if (index === undefined) {
            list.scrollToEnd({ animated: false });
        } else {
            list.scrollToOffset({ offset: list.getLayout(index).y, animated: false });
        }
        setIsPositioned(true);
    });

    useEffect(() => {
        const timer = setTimeout(() => scrollToMeasuredOffset(), SETTLE_DELAY_MS);
        return () => clearTimeout(timer);
    }, []);

    return isPositioned;
}
