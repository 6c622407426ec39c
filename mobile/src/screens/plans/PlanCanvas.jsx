import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { DownloadNotice } from '../../components/photos/DownloadNotice';
import { colors, radii, shadows, spacing } from '../../constants/theme';
import { ZoomablePlan } from './ZoomablePlan';

const BUTTON_ZOOM_FACTOR = 2;

function ZoomButton(props) {
    return <IconButton size={52} color={colors.primary} fill={colors.card} style={styles.zoomButton} {...props} />;
}

/**
 * Fills the room under a Header with a ZoomablePlan. `toolbar` floats at its top, `action` beside the zoom
 * buttons, and `footer` under those.
 */
export function PlanCanvas({ plan, toolbar, action, footer, bottomInset = 0, ...planProps }) {
    const { t } = useTranslation();
    const planRef = useRef(null);
    const [viewport, setViewport] = useState(null);

    function measureViewport({ nativeEvent: { layout } }) {
        // A screen that another one covers can report no size.
        if (layout.height > 0) {
            setViewport({ width: layout.width, height: layout.height });
        }
    }

    return (
        <View testID="plan-canvas" onLayout={measureViewport} style={styles.canvas}>
            {viewport && <ZoomablePlan key={plan.id} ref={planRef} plan={plan} viewport={viewport} {...planProps} />}
            <View style={[styles.overlay, styles.top]}>
                {toolbar}
                <DownloadNotice storageKey={plan.storageKey} failureMessage={t('plans.notDownloaded')} />
            </View>
            <View style={[styles.overlay, { bottom: bottomInset + spacing.md }]}>
                <View style={styles.controls}>
                    <ZoomButton
                        icon="zoom-out"
                        label={t('plans.zoomOut')}
                        onPress={() => planRef.current.zoomBy(1 / BUTTON_ZOOM_FACTOR)}
                    />
                    <ZoomButton
                        icon="zoom-in"
                        label={t('plans.zoomIn')}
                        onPress={() => planRef.current.zoomBy(BUTTON_ZOOM_FACTOR)}
                    />
                    <View style={styles.action}>{action}</View>
                </View>
                {footer}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    // The plan continues behind the header's round corners.
    canvas: { flex: 1, zIndex: -1, marginTop: -radii.header, backgroundColor: colors.divider, overflow: 'hidden' },
    overlay: {
        position: 'absolute',
        left: 0,
        right: 0,
        gap: spacing.md,
        paddingHorizontal: spacing.gutter,
        pointerEvents: 'box-none',
    },
    top: { top: radii.header + spacing.md },
    controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, pointerEvents: 'box-none' },
    zoomButton: { borderWidth: 1, borderColor: colors.divider, boxShadow: shadows.floating },
    action: { flexShrink: 1, marginLeft: 'auto' },
});
