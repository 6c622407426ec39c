import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSavedPhoto } from '../../hooks/useSavedPhotos';
import { MenuSheet } from '../MenuSheet';

/** The actions on the photo at `index` of a form's `photos`. */
export function PhotoMenu({ photos, index, onChange, onMarkUp, onClose }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const photo = photos[index];
    const otherPhotos = photos.filter((candidate) => candidate !== photo);
    const { isSaved, canEdit } = useSavedPhoto(photo);
    const options = [
        onMarkUp && (!isSaved || canEdit) && { icon: 'edit-2', title: t('photos.markup.open'), onPress: onMarkUp },
        {
            icon: 'maximize-2',
            title: t('photos.view'),
            onPress: () => navigation.navigate('PhotoViewer', { photos, index, isDraft: true }),
        },
        index > 0 && { icon: 'star', title: t('photos.makeFirst'), onPress: () => onChange([photo, ...otherPhotos]) },
        { icon: 'trash-2', tone: 'red', title: t('photos.remove'), onPress: () => onChange(otherPhotos) },
    ];
    return (
        <MenuSheet
            title={t('photos.position', { position: index + 1, total: photos.length })}
            options={options}
            onClose={onClose}
        />
    );
}
