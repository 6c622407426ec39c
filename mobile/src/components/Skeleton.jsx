import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, radii, spacing } from '../constants/theme';
import { Card } from './Card';

export function SkeletonBlock({ width = '100%', height = 14 }) {
    return <View style={[styles.block, { width, height }]} />;
}

export function Shimmer({ children }) {
    const { t } = useTranslation();
    const opacity = useSharedValue(1);
    const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
    useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
    return (
        <Animated.View
            accessible
            role="progressbar"
            aria-label={t('common.loading')}
            aria-busy
            style={[styles.column, animatedStyle]}
        >
            {children}
        </Animated.View>
    );
}

function TextSkeleton() {
    return (
        <View style={styles.lines}>
            <SkeletonBlock width="85%" height={16} />
            <SkeletonBlock width="55%" />
            <SkeletonBlock width="70%" />
        </View>
    );
}

export function CardListSkeleton({ count = 4 }) {
    return (
        <Shimmer>
            {Array.from({ length: count }, (_, index) => (
                <Card key={index} style={styles.card}>
                    <SkeletonBlock width={84} height={84} />
                    <TextSkeleton />
                </Card>
            ))}
        </Shimmer>
    );
}

export function DetailSkeleton() {
    return (
        <Shimmer>
            <SkeletonBlock height={168} />
            <Card>
                <TextSkeleton />
            </Card>
            <Card>
                <TextSkeleton />
            </Card>
        </Shimmer>
    );
}

const styles = StyleSheet.create({
    block: { borderRadius: radii.input, backgroundColor: colors.divider },
    column: { gap: spacing.md },
    card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
    lines: { flexGrow: 1, gap: spacing.md },
});
