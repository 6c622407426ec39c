import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { Screen } from '../../components/Screen';
import { spacing } from '../../constants/theme';
import { usePhotoSequence } from '../../hooks/useFileItems';
import { useFormatters } from '../../hooks/useFormatters';
import { useLivePhotos } from '../../hooks/useSavedPhotos';
import { useUserLookup } from '../../hooks/useUsers';
import { joinDetails } from '../../utils/text';
import { PhotoActions } from '../photos/PhotoActions';
import { FileHeader } from './FileHeader';
import { FileSyncStatus } from './FileSyncStatus';

function PhotoSequence({ sequence, initialId }) {
    const { formatDateTime } = useFormatters();
    const getUser = useUserLookup();
    const photos = useLivePhotos(sequence);
    const [index, setIndex] = useState(() => sequence.findIndex(({ id }) => id === initialId));
    const photo = photos[index];
    return (
        <>
            <FileHeader
                dark
                leading="close"
                fileItem={photo}
                title={photo.name}
                subtitle={joinDetails([
                    formatDateTime(photo.capturedAt ?? photo.createdAt),
                    getUser(photo.createdBy).displayName,
                ])}
            />
            <PhotoGallery photos={photos} index={index} onIndexChange={setIndex} />
            <View style={styles.status}>
                <FileSyncStatus fileItem={photo} />
            </View>
            <PhotoActions photo={photo} allowsMarkup />
        </>
    );
}

/** Starts at `fileItem`, and swipes through the other photos of its project. */
export function ProjectPhotoViewer({ fileItem }) {
    const { data: sequence = [fileItem], isPending } = usePhotoSequence(fileItem.id);
    return <Screen dark>{!isPending && <PhotoSequence sequence={sequence} initialId={fileItem.id} />}</Screen>;
}

const styles = StyleSheet.create({
    status: { paddingHorizontal: spacing.gutter },
});
