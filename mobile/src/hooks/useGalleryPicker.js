import { useRoute } from '@react-navigation/native';
import { useSystemPicker } from './useDraftForm';
import { useServices } from './useRuntime';
import { useWorkspace } from './useWorkspace';

const PICK_TARGET_DRAFT_NAME = 'galleryPickTarget';

/** Android can kill the app behind the gallery. `fieldName` is stored, so that only that field takes the pick. */
export function useGalleryPicker(fieldName) {
    const { photos } = useServices();
    const { drafts } = useWorkspace();
    const runPicker = useSystemPicker();
    const target = `${useRoute().name}/${fieldName}`;

    return {
        async pickUris(limit) {
            await drafts.saveDraft(PICK_TARGET_DRAFT_NAME, target);
            try {
                return await runPicker(() => photos.pickFromGallery(limit));
            } finally {
                await drafts.removeDraft(PICK_TARGET_DRAFT_NAME);
            }
        },

        async takeInterruptedUris() {
            if ((await drafts.loadDraft(PICK_TARGET_DRAFT_NAME)) !== target) {
                return [];
            }
            await drafts.removeDraft(PICK_TARGET_DRAFT_NAME);
            return photos.takeInterruptedPick();
        },
    };
}
