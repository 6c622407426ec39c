import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { SyncCaption } from '../../components/SyncState';
import { Touchable } from '../../components/Touchable';
import { colors, spacing } from '../../constants/theme';

export function TemplateCard({ template, onOpenMenu }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { id, name, fields, version, active, syncState } = template;
    // The server numbers an edit, so an unsent one has no version yet.
    const details = [
        t('templates.fieldCount', { count: fields.length }),
        !syncState && t('templates.version', { version }),
    ];
    return (
        <Card style={styles.card}>
            <Touchable style={styles.link} onPress={() => navigation.navigate('TemplateEditor', { templateId: id })}>
                <IconTile icon="clipboard" tone={active ? 'violet' : 'gray'} />
                <View style={styles.content}>
                    <AppText variant="cardTitle" secondary={!active} numberOfLines={2}>
                        {name}
                    </AppText>
                    <SyncCaption syncState={syncState} details={details} />
                    {!active && (
                        <View style={styles.status}>
                            <Chip icon="eye-off" tone="gray" label={t('templates.inactive')} />
                        </View>
                    )}
                </View>
            </Touchable>
            <IconButton
                icon="more-horizontal"
                label={t('templates.actionsFor', { name })}
                size={40}
                color={colors.text}
                fill={colors.fill}
                onPress={onOpenMenu}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: spacing.md },
    link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
    content: { flex: 1 },
    status: { flexDirection: 'row', marginTop: spacing.xs },
});
