import { canManageTemplates } from '@chalkline/domain/permissions/templates';
import { useTranslation } from 'react-i18next';
import { DraftGate } from '../../components/form/DraftGate';
import { RecordGate } from '../../components/RecordGate';
import { useNewId } from '../../hooks/useNewId';
import { useRecord } from '../../hooks/useRecords';
import { useTemplateWrites } from '../../hooks/useTemplates';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { TemplateForm } from './TemplateForm';

/** Starts empty, or as a copy of the template `source`. */
function NewTemplateEditor({ source }) {
    const { t } = useTranslation();
    const { addTemplate } = useTemplateWrites();
    const title = t('templates.new');
    const initialValues = {
        id: useNewId(),
        name: source ? t('templates.copyName', { name: source.name }) : '',
        fields: source?.fields ?? [],
        active: true,
    };
    return (
        <DraftGate
            name={source ? `template/copy/${source.id}` : 'template/new'}
            title={title}
            isPermitted={canManageTemplates(useCurrentUser())}
        >
            {(draft) => (
                <TemplateForm
                    title={title}
                    draft={draft}
                    initialValues={initialValues}
                    onSave={({ id, ...values }) => addTemplate(id, values)}
                />
            )}
        </DraftGate>
    );
}

function ExistingTemplateEditor({ template }) {
    const { t } = useTranslation();
    const { updateTemplate } = useTemplateWrites();
    const { id, name, fields, active } = template;
    const title = t('templates.edit');
    return (
        <DraftGate name={`template/${id}`} title={title}>
            {(draft) => (
                <TemplateForm
                    title={title}
                    template={template}
                    draft={draft}
                    initialValues={{ id, name, fields, active }}
                    onSave={(values, baseValues) => updateTemplate(id, baseValues, values)}
                />
            )}
        </DraftGate>
    );
}

function TemplateGate({ templateId, children }) {
    const { t } = useTranslation();
    const query = useRecord('templates', templateId);
    return (
        <RecordGate query={query} title={t('templates.title')} isPermitted={canManageTemplates(useCurrentUser())}>
            {children}
        </RecordGate>
    );
}

/** Edits `params.templateId`, duplicates `params.sourceId`, or without either starts a new template. */
export function TemplateEditorScreen({ route }) {
    const { templateId, sourceId } = route.params ?? {};
    if (templateId) {
        return (
            <TemplateGate templateId={templateId}>
                {(template) => <ExistingTemplateEditor template={template} />}
            </TemplateGate>
        );
    }
    if (sourceId) {
        return <TemplateGate templateId={sourceId}>{(source) => <NewTemplateEditor source={source} />}</TemplateGate>;
    }
    return <NewTemplateEditor />;
}
