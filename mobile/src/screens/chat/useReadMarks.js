import { useEffect, useEffectEvent, useState } from 'react';
import { useChannelWrites } from '../../hooks/useChannels';
import { useServices } from '../../hooks/useRuntime';
import { useIsOnScreen } from './useOpenChannel';

const MARK_INTERVAL_MS = 10_000;

/**
 * Returns the time up to which the reader has seen `channel`. It is saved at once, then at most every
 * MARK_INTERVAL_MS, and when the reader leaves.
 */
export function useReadMarks(channel, visibleSentAt) {
    const { clock, crashReporter } = useServices();
    const { markRead } = useChannelWrites();
    const isReading = useIsOnScreen() && visibleSentAt !== '';
    const [seenUntil, setSeenUntil] = useState('');
    const savedUntil = channel.lastReadAt ?? '';

    if (isReading && visibleSentAt > seenUntil) {
        setSeenUntil(visibleSentAt);
    }

    const saveReadMark = useEffectEvent(() => {
        if (seenUntil > savedUntil) {
            markRead(channel, seenUntil).catch(crashReporter.reportError);
        }
    });

    useEffect(() => {
        if (!isReading) {
            return undefined;
        }
        let timer;
        function saveAndSchedule() {
            saveReadMark();
            timer = clock.setTimeout(saveAndSchedule, MARK_INTERVAL_MS);
        }
        saveAndSchedule();
        return () => {
            clock.clearTimeout(timer);
            saveReadMark();
        };
    }, [isReading, clock]);

    return seenUntil > savedUntil ? seenUntil : savedUntil;
}
