import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useChangeDescription } from './useChangeDescription';
import { useRefusalText } from './useRefusalText';

export function FailedChangeCard({ change }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { retryChanges } = useWorkspace();
    const { title } = useChangeDescription(change);
    const reason = useRefusalText(change.error);
    const retry = useAction(() => retryChanges([change]));
    return (
        <Card style={styles.card}>
            <ListRow icon="alert-circle" tone="red" title={title} subtitle={reason} />
            <ButtonRow>
                <Button
                    variant="secondary"
                    label={t('sync.view')}
                    onPress={() => navigation.navigate('FailedChange', { changeId: change.id })}
                />
                <Button variant="secondary" label={t('common.retry')} onPress={retry.run} />
            </ButtonRow>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 2, padding: spacing.md, paddingTop: 2 },
});
