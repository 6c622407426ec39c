import { countNetSeconds } from '@chalkline/domain/timeTotals';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useFormatters } from '../../hooks/useFormatters';
import { useNowSelector } from '../../hooks/useNowSelector';
import { useDayFormatter } from '../time/useDayFormatter';

export function CurrentDate() {
    const today = useNowSelector(useFormatters().getToday);
    const formatDay = useDayFormatter();
    return (
        <AppText secondary centered>
            {formatDay(today, 'fullDate')}
        </AppText>
    );
}

export function CurrentTime() {
    const timeText = useNowSelector(useFormatters().formatTime);
    return (
        <AppText variant="clock" centered>
            {timeText}
        </AppText>
    );
}

/** The open entry's net time as "2:43:05". It stands still during a break. */
export function Stopwatch({ entry, isPaused }) {
    const { formatDuration, formatHoursMinutes } = useFormatters();
    const seconds = useNowSelector((now) => countNetSeconds(entry, now));
    const minutes = Math.floor(seconds / 60);
    const text = `${formatHoursMinutes(minutes)}:${String(seconds % 60).padStart(2, '0')}`;
    return (
        <View accessible role="timer" aria-label={formatDuration(minutes)} style={styles.stopwatch}>
            {[...text].map((character, index) => (
                <AppText
                    key={index}
                    variant="clock"
                    secondary={isPaused}
                    centered
                    allowFontScaling={false}
                    style={character !== ':' && styles.digit}
                >
                    {character}
                </AppText>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    stopwatch: { flexDirection: 'row' },
    // Poppins has no tabular figures, so the text would shift with every second.
    digit: { minWidth: 29 },
});
