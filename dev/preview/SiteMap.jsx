import { GeofenceDrawing } from '@chalkline/mobile/src/components/GeofenceDrawing';
import { SiteDiagram } from '@chalkline/mobile/src/components/SiteDiagram';
import { StyleSheet } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { useStore } from 'zustand';

/** A browser has no react-native-maps, so the streets are invented. */
export function createSiteMap(deviceState) {
    return function SiteMap(props) {
        if (!useStore(deviceState, (state) => state.hasMapKey)) {
            return <SiteDiagram {...props} />;
        }
        return (
            <>
                <Svg
                    viewBox="0 0 360 150"
                    preserveAspectRatio="xMidYMid slice"
                    width="100%"
                    height="100%"
                    style={StyleSheet.absoluteFill}
                >
                    <Rect width={360} height={150} fill="#E9EEE6" />
                    <Path d="M360 0H318C326 22 340 32 360 36Z" fill="#C9DFF2" />
                    <Path d="M0 100L360 56M158 0L186 150" stroke="#FFFFFF" strokeWidth={11} />
                    <Path d="M0 32L310 10M0 142L360 116M68 0L84 150M272 0L288 150" stroke="#FFFFFF" strokeWidth={4} />
                </Svg>
                <GeofenceDrawing {...props} />
            </>
        );
    };
}
