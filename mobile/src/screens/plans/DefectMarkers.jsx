import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/text';
import { Marker } from './Marker';
import { ClusterBadge, DefectPin, LARGE_PIN_SIZE, PIN_SIZE } from './Pin';
import { clusterDefects } from './pinClusters';
import { isInRegion } from './planGeometry';

/** The pins and clusters near the visible `region`. `onPress` receives the defects of a marker. */
export function DefectMarkers({ defects, selectedDefect, layout, region, scale, onPress }) {
    const { t } = useTranslation();
    const { planSize } = layout;
    const clusters = useMemo(() => {
        const allClusters = clusterDefects(defects, planSize, region.scale);
        // The selected pin leaves its cluster and is drawn on top.
        const otherClusters = allClusters.map((cluster) => cluster.filter((defect) => defect !== selectedDefect));
        return [...otherClusters, selectedDefect ? [selectedDefect] : []].filter((cluster) => cluster.length > 0);
    }, [defects, selectedDefect, planSize, region.scale]);

    function describeDefect({ number, title, status }) {
        return joinDetails([number && `#${number}`, title, t(`defects.status.${status}`)]);
    }

    return clusters
        .filter(([defect]) => isInRegion(layout, region, defect.pin))
        .map((cluster) => {
            const [defect] = cluster;
            const count = cluster.length;
            const size = defect === selectedDefect ? LARGE_PIN_SIZE : PIN_SIZE;
            return (
                <Marker
                    key={defect.id}
                    position={defect.pin}
                    planSize={planSize}
                    scale={scale}
                    size={size}
                    label={count > 1 ? t('plans.cluster', { count }) : describeDefect(defect)}
                    onPress={onPress && (() => onPress(cluster))}
                >
                    {count > 1 ? <ClusterBadge count={count} /> : <DefectPin defect={defect} size={size} />}
                </Marker>
            );
        });
}
