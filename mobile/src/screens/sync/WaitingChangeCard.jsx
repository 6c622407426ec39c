import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Photo } from '../../components/photos/Photo';
import { ProgressBar } from '../../components/ProgressBar';
import { RowGroup } from '../../components/RowGroup';
import { colors } from '../../constants/theme';
import { useSyncState } from '../../hooks/useWorkspace';
import { useChangeDescription } from './useChangeDescription';

export function WaitingChangeCard({ change }) {
    const { t } = useTranslation();
    const { icon, title, timeText, localKeys, photos } = useChangeDescription(change);
    const upload = useSyncState(({ activeUpload }) =>
        localKeys.includes(activeUpload?.localKey) ? activeUpload : null,
    );
    const subtitle = upload
        ? t('sync.sendingFile', { position: localKeys.indexOf(upload.localKey) + 1, total: localKeys.length })
        : timeText;
    return (
        <RowGroup>
            <ListRow
                icon={icon}
                leading={photos.length > 0 ? <Photo photo={photos[0]} style={styles.photo} /> : null}
                title={title}
                subtitle={subtitle}
                trailing={!upload && <Icon name="clock" />}
            >
                {upload && <ProgressBar fraction={upload.fraction} label={subtitle} color={colors.action} />}
            </ListRow>
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    photo: { width: 44, height: 44 },
});
