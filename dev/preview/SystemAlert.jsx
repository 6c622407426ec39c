import { Card } from '@chalkline/mobile/src/components/Card';
import { ListRow } from '@chalkline/mobile/src/components/ListRow';
import { Logo } from '@chalkline/mobile/src/components/Logo';
import { colors, shadows, spacing } from '@chalkline/mobile/src/constants/theme';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

const VISIBLE_MS = 8000;

/** Draws each new alert of the fake PushService the way a phone's system would. */
export function SystemAlert({ deviceState, onPress }) {
    const alerts = useStore(deviceState, (state) => state.alerts);
    const [alert, setAlert] = useState(null);

    useEffect(
        () =>
            deviceState.subscribe((state, previousState) => {
                const newAlert = state.alerts.find((candidate) => !previousState.alerts.includes(candidate));
                if (newAlert) {
                    setAlert(newAlert);
                }
            }),
        [deviceState],
    );

    useEffect(() => {
        const timer = setTimeout(() => setAlert(null), VISIBLE_MS);
        return () => clearTimeout(timer);
    }, [alert]);

    if (!alerts.includes(alert)) {
        return null;
    }
    return (
        <Card lead style={styles.card}>
            <ListRow
                leading={<Logo size={40} />}
                title={alert.title}
                subtitle={alert.body}
                onPress={() => onPress(alert)}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        position: 'absolute',
        top: spacing.md,
        left: spacing.sm,
        right: spacing.sm,
        paddingVertical: spacing.xs,
        backgroundColor: colors.fill,
        boxShadow: shadows.floating,
    },
});
