import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { RowGroup } from '../../components/RowGroup';
import { spacing } from '../../constants/theme';
import { hasRecordScreen, openRecord } from '../../navigation/recordLinks';
import { useChangeDescription } from './useChangeDescription';

/** The texts and photos of one unsent user action. */
export function ChangeDetails({ change }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { record, icon, title, timeText, texts, photos } = useChangeDescription(change);
    const target = { collection: change.mainItem.collection, id: change.mainItem.docId };
    const canOpen = Boolean(record) && hasRecordScreen(target);
    return (
        <RowGroup>
            <ListRow
                icon={icon}
                title={title}
                subtitle={timeText}
                onPress={canOpen ? () => openRecord(navigation, target) : undefined}
            />
            {texts.length + photos.length > 0 && (
                <View style={styles.content}>
                    <AppText variant="caption" secondary>
                        {t('sync.content')}
                    </AppText>
                    {texts.length > 0 && <AppText selectable>{texts.join('\n')}</AppText>}
                    {photos.length > 0 && <PhotoGrid photos={photos} />}
                </View>
            )}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.sm, paddingVertical: spacing.md },
});
