import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { useMediaUri } from '../../hooks/useMedia';
import { Icon } from '../Icon';
import { AnnotationLayer } from './AnnotationLayer';

/**
 * Fills its frame with `photo` (anything with a `storageKey`) and its markup. The thumbnail shows until a larger
 * `variant` arrives.
 */
export function Photo({ photo, variant = 'thumbnail', placeholderIcon = 'image', onLoad, style, children }) {
    const thumbnailUri = useMediaUri({ storageKey: photo?.storageKey, variant: 'thumbnail' }).data;
    const uri = useMediaUri({ storageKey: photo?.storageKey, variant }).data ?? thumbnailUri;
    return (
        <View style={[styles.frame, style]}>
            {uri ? (
                <Image
                    source={{ uri }}
                    contentFit="cover"
                    cachePolicy="memory"
                    onLoad={onLoad}
                    style={StyleSheet.absoluteFill}
                />
            ) : (
                <Icon name={placeholderIcon} size={26} color={colors.action} />
            )}
            {Boolean(uri) && photo.annotations?.length > 0 && (
                <AnnotationLayer annotations={photo.annotations} size={photo} />
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.input,
        backgroundColor: colors.tint,
        overflow: 'hidden',
    },
});
