import { Card } from '@chalkline/mobile/src/components/Card';
import { ListRow } from '@chalkline/mobile/src/components/ListRow';
import { Logo } from '@chalkline/mobile/src/components/Logo';
import { colors, shadows, spacing } from '@chalkline/mobile/src/constants/theme';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

const VISIBLE_MS = 8000;

/** Draws the latest alert of the fake PushService the way a phone's system would. */
export function SystemAlert({ deviceState, onPress }) {
    const alert = useStore(deviceState, (state) => state.alerts.at(-1));
    const [hiddenAlert, setHiddenAlert] = useState(null);

    useEffect(() => {
        const timer = setTimeout(() => setHiddenAlert(alert), VISIBLE_MS);
        return () => clearTimeout(timer);
    }, [alert]);

    function handlePress() {
        setHiddenAlert(alert);
        onPress(alert);
    }

    if (!alert || alert === hiddenAlert) {
        return null;
    }
    return (
        <Card lead style={styles.card}>
            <ListRow leading={<Logo size={40} />} title={alert.title} subtitle={alert.body} onPress={handlePress} />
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
