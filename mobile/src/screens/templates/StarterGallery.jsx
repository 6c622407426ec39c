import { buildStarterTemplate, STARTER_IDS } from '@chalkline/domain/starterTemplates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { colors, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useNewId } from '../../hooks/useNewId';
import { useTemplateWrites } from '../../hooks/useTemplates';
import { showSuccess } from '../../utils/feedback';

const STARTER_STYLES = {
    dailyReport: { icon: 'sun', tone: 'amber' },
    safetyInspection: { icon: 'shield', tone: 'green' },
    toolboxTalk: { icon: 'users', tone: 'blue' },
    extraWork: { icon: 'tool', tone: 'orange' },
    deliveryCheck: { icon: 'truck', tone: 'teal' },
    handover: { icon: 'key', tone: 'violet' },
};

function StarterRow({ starterId }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { addTemplate } = useTemplateWrites();
    const templateId = useNewId();
    const texts = t(`templates.starters.${starterId}`, { returnObjects: true });
    const template = buildStarterTemplate(starterId, texts);

    const add = useAction(async () => {
        await addTemplate(templateId, { ...template, active: true });
        showSuccess(t('templates.gallery.added', { name: template.name }));
    });

    return (
        <View style={styles.row}>
            <View style={styles.link}>
                <ListRow
                    {...STARTER_STYLES[starterId]}
                    title={template.name}
                    subtitle={texts.description}
                    accessibilityHint={t('templates.preview.title')}
                    trailing={false}
                    onPress={() => navigation.navigate('TemplatePreview', template)}
                />
            </View>
            <IconButton
                icon="plus"
                label={t('templates.gallery.add', { name: template.name })}
                size={40}
                color={colors.primary}
                fill={colors.tint}
                onPress={add.run}
            />
        </View>
    );
}

/** Offers each starter template whose name is not among `templates`. */
export function StarterGallery({ templates }) {
    const { t } = useTranslation();
    const names = templates.map(({ name }) => name);
    const starterIds = STARTER_IDS.filter((id) => !names.includes(t(`templates.starters.${id}.name`)));
    if (starterIds.length === 0) {
        return null;
    }
    return (
        <View style={styles.gallery}>
            <SectionHeader title={t('templates.gallery.title')} />
            <RowGroup>
                {starterIds.map((starterId) => (
                    <StarterRow key={starterId} starterId={starterId} />
                ))}
            </RowGroup>
        </View>
    );
}

const styles = StyleSheet.create({
    gallery: { gap: spacing.md, marginTop: spacing.lg },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    link: { flex: 1 },
});
