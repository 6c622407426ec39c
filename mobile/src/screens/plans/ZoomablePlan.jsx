import { useImperativeHandle, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { colors } from '../../constants/theme';
import { playTapHaptic } from '../../utils/feedback';
import { DefectMarkers } from './DefectMarkers';
import { Marker } from './Marker';
import { DraftPin, LARGE_PIN_SIZE } from './Pin';
import { clusterDefects } from './pinClusters';
import { getPlanLayout, getPositionAt, MAX_SCALE, PLAN_MARGIN } from './planGeometry';
import { PlanImage } from './PlanImage';
import { usePlanZoom } from './usePlanZoom';

const CLUSTER_ZOOM_FACTOR = 3;

/**
 * With `onPlacePin`, a tap reports a pin. Otherwise `onSelect` receives the defects of a tapped pin, those of
 * a cluster that no zoom separates, or none for a tap beside the pins.
 */
export function ZoomablePlan({
    ref,
    plan,
    viewport,
    defects,
    selectedDefect,
    draftPin,
    initialFocus,
    onSelect,
    onPlacePin,
}) {
    const { t } = useTranslation();
    const layout = useMemo(() => getPlanLayout(plan, viewport), [plan, viewport]);
    const { zoomRef, onUpdate, scale, region, zoomBy } = usePlanZoom(layout, initialFocus);
    useImperativeHandle(ref, () => ({ zoomBy }));

    function placePin(point) {
        const position = getPositionAt(layout, point);
        if (position && onPlacePin) {
            playTapHaptic();
            onPlacePin({ planId: plan.id, ...position });
        }
    }

    function openMarker(cluster) {
        if (clusterDefects(cluster, layout.planSize, MAX_SCALE).length > 1 && scale.get() < MAX_SCALE) {
            zoomBy(CLUSTER_ZOOM_FACTOR, cluster[0].pin);
        } else {
            onSelect(cluster);
        }
    }

    return (
        <ResumableZoom
            ref={zoomRef}
            extendGestures
            maxScale={MAX_SCALE}
            onUpdate={onUpdate}
            onTap={placePin}
            onLongPress={placePin}
        >
            <View style={styles.margin}>
                <View style={[styles.paper, layout.planSize]}>
                    {/* The full resolution keeps the plan sharp under a zoom. */}
                    <PlanImage plan={plan} contentFit="fill" allowDownscaling={false} style={StyleSheet.absoluteFill} />
                    <Pressable accessible={false} onPress={() => onSelect?.([])} style={StyleSheet.absoluteFill} />
                    <DefectMarkers
                        defects={defects}
                        selectedDefect={selectedDefect}
                        layout={layout}
                        region={region}
                        scale={scale}
                        onPress={onPlacePin ? undefined : openMarker}
                    />
                    {draftPin && (
                        <Marker
                            position={draftPin}
                            planSize={layout.planSize}
                            scale={scale}
                            size={LARGE_PIN_SIZE}
                            label={t('plans.pin.draft')}
                        >
                            <DraftPin />
                        </Marker>
                    )}
                </View>
            </View>
        </ResumableZoom>
    );
}

const styles = StyleSheet.create({
    margin: { paddingHorizontal: PLAN_MARGIN.horizontal, paddingVertical: PLAN_MARGIN.vertical },
    paper: { backgroundColor: colors.card },
});
