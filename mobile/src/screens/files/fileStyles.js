import { splitFileName } from '@chalkline/domain/fileItems';

export const NOTE_STYLE = { icon: 'edit-3', tone: 'amber' };

const DOCUMENT_STYLES = [
    { extensions: ['PDF'], icon: 'file-text', tone: 'orange' },
    { extensions: ['DOC', 'DOCX', 'ODT', 'RTF', 'TXT'], icon: 'file-text', tone: 'blue' },
    { extensions: ['XLS', 'XLSX', 'ODS', 'CSV'], icon: 'bar-chart-2', tone: 'green' },
    { extensions: ['DWG', 'DXF', 'IFC'], icon: 'box', tone: 'violet' },
    { extensions: ['JPG', 'JPEG', 'PNG', 'HEIC'], icon: 'image', tone: 'teal' },
];
const DEFAULT_STYLE = { icon: 'file', tone: 'gray' };

/** Returns the `icon`, `tone` and `typeName` of a file item. A document's type is its extension. */
export function getFileStyle(t, { kind, name }) {
    if (kind === 'note') {
        return { ...NOTE_STYLE, typeName: t('files.kinds.note') };
    }
    const extension = kind === 'document' ? splitFileName(name).extension.toUpperCase() : '';
    const { icon, tone } = DOCUMENT_STYLES.find(({ extensions }) => extensions.includes(extension)) ?? DEFAULT_STYLE;
    return { icon, tone, typeName: extension || t(`files.kinds.${kind}`) };
}
