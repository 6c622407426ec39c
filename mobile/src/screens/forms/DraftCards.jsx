import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SectionHeader } from '../../components/SectionHeader';
import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormDrafts, useFormNavigation, useRemoveFormDraft } from '../../hooks/useFormDrafts';
import { useProject } from '../../hooks/useProjects';
import { joinDetails } from '../../utils/text';
import { DeleteDraftButton } from './DeleteDraftButton';
import { RequiredProgress } from './RequiredProgress';

const DELETE_BUTTON_SIZE = 44;

// The delete button is the card's sibling, because a screen reader does not reach a control inside another.
function DraftCard({ draft: { metadata, values, savedAt } }) {
    const { t } = useTranslation();
    const { formatDateTime } = useFormatters();
    const { openDraft } = useFormNavigation();
    const removeFormDraft = useRemoveFormDraft();
    const { data: project } = useProject(values.projectId);
    const { submissionId, template } = metadata;
    const details = joinDetails([formatDateTime(savedAt), project?.name]);
    return (
        <View>
            <Card
                aria-label={t('forms.drafts.open', { name: template.name, details })}
                onPress={() => openDraft(metadata)}
                style={styles.card}
            >
                <View style={styles.row}>
                    <IconTile icon="edit-3" tone="amber" />
                    <View style={styles.text}>
                        <AppText variant="cardTitle" numberOfLines={2}>
                            {template.name}
                        </AppText>
                        <AppText variant="caption" secondary numberOfLines={1}>
                            {details}
                        </AppText>
                    </View>
                </View>
                <RequiredProgress fields={template.fields} answers={values.answers} />
            </Card>
            <DeleteDraftButton
                templateName={template.name}
                onDelete={() => removeFormDraft(submissionId)}
                size={DELETE_BUTTON_SIZE}
                color={colors.secondaryText}
                fill="transparent"
                style={styles.deleteButton}
            />
        </View>
    );
}

/** The user's drafts under a heading, or those of one project. Renders nothing if there are none. */
export function DraftCards({ projectId }) {
    const { t } = useTranslation();
    const { data = [], isError, refetch } = useFormDrafts();
    const drafts = data.filter(({ values }) => !projectId || values.projectId === projectId);
    if (isError) {
        return (
            <Banner message={t('forms.drafts.loadError')} actionLabel={t('common.retry')} onAction={() => refetch()} />
        );
    }
    return (
        <>
            {drafts.length > 0 && <SectionHeader title={t('forms.drafts.title')} />}
            {drafts.map((draft) => (
                <DraftCard key={draft.metadata.submissionId} draft={draft} />
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm, padding: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: DELETE_BUTTON_SIZE },
    text: { flex: 1 },
    deleteButton: { position: 'absolute', top: spacing.md, right: spacing.xs },
});
