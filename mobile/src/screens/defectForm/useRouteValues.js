import { defectFieldsSchema } from '@chalkline/domain/defects';
import { MAX_PHOTO_COUNT } from '@chalkline/domain/limits';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { showError } from '../../utils/feedback';

// A deep link can set these params too, as text.
const paramsSchema = z.object({
    pin: defectFieldsSchema.shape.pin.catch(null),
    photos: z.array(z.any()).default([]).catch([]),
});

/**
 * Merges the route's `pin` and `photos` into `form`, and clears them from the route so that this happens once.
 * Returns a function that merges them again, for a form that has been reset.
 */
export function useRouteValues(form) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { params } = useRoute();
    const routeValuesRef = useRef({ pin: null, photos: [] });

    function mergeRouteValues() {
        const { pin, photos } = routeValuesRef.current;
        const formPhotos = form.getValues('photos');
        const newPhotos = photos.filter((photo) => !formPhotos.some(({ id }) => id === photo.id));
        if (pin) {
            form.setValue('pin', pin);
        }
        if (newPhotos.length > 0) {
            form.setValue('photos', [...formPhotos, ...newPhotos].slice(0, MAX_PHOTO_COUNT));
        }
        if (formPhotos.length + newPhotos.length > MAX_PHOTO_COUNT) {
            showError(t('defectForm.tooManyPhotos', { max: MAX_PHOTO_COUNT }));
        }
    }

    const consumeParams = useEffectEvent(() => {
        routeValuesRef.current = paramsSchema.parse(params);
        mergeRouteValues();
        navigation.setParams({ pin: undefined, photos: undefined });
    });

    useEffect(() => {
        if (params.pin || params.photos) {
            consumeParams();
        }
    }, [params.pin, params.photos]);

    return mergeRouteValues;
}
