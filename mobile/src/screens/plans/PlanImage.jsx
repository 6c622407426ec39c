import { Image } from 'expo-image';
import { useMediaUri } from '../../hooks/useMedia';

/** The thumbnail shows until the original is on this phone. */
export function PlanImage({ plan, ...imageProps }) {
    const thumbnailUri = useMediaUri({ storageKey: plan.storageKey, variant: 'thumbnail' }).data;
    const uri = useMediaUri({ storageKey: plan.storageKey, variant: 'original' }).data ?? thumbnailUri;
    return uri ? <Image source={{ uri }} cachePolicy="memory" {...imageProps} /> : null;
}
