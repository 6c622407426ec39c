import { splitFileName } from '@chalkline/domain/fileItems';
import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showError } from '../utils/feedback';
import { useAction } from './useAction';
import { useServices } from './useRuntime';
import { useWorkspace } from './useWorkspace';

/** `data` tells whether the whole file is on this phone. */
export function useIsAvailableOffline(storageKey) {
    const { mediaCache } = useWorkspace();
    return useQuery({
        queryKey: ['isAvailableOffline', storageKey],
        queryFn: async () => (await mediaCache.findLocalPath({ storageKey, variant: 'original' })) !== null,
        gcTime: 0,
    });
}

/**
 * `open()` and `share()` download the document if it is not on this phone, and show their own errors.
 * `progress` is the downloaded fraction meanwhile, and otherwise null.
 */
export function useDocument({ storageKey, name, mimeType }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const queryClient = useQueryClient();
    const { files, fileViewer, sharing } = useServices();
    const { mediaCache } = useWorkspace();
    const [progress, setProgress] = useState(null);

    async function loadPath() {
        const { extension } = splitFileName(name);
        setProgress(0);
        try {
            return await mediaCache.loadPath({ storageKey, variant: 'original', extension, onProgress: setProgress });
        } finally {
            await queryClient.invalidateQueries({ queryKey: ['isAvailableOffline', storageKey] });
            setProgress(null);
        }
    }

    async function openFile(file) {
        if (fileViewer.canEmbedFile(file)) {
            navigation.navigate('DocumentPreview', { file, uri: await files.getUri(file.path) });
        } else if (!(await fileViewer.openFile(file))) {
            showError(t('files.document.noViewer'));
        }
    }

    const download = useAction(async (onDownloaded) => {
        const path = await loadPath();
        // A long download must not interrupt a user who has moved on.
        if (navigation.isFocused()) {
            await onDownloaded({ path, name, mimeType });
        }
    });

    return { open: () => download.run(openFile), share: () => download.run(sharing.shareFile), progress };
}
