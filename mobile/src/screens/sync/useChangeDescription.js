import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';

const KIND_ICONS = {
    unknown: 'help-circle',
    projects: 'layers',
    plans: 'map',
    defects: 'alert-triangle',
    defectEvents: 'message-square',
    photo: 'image',
    document: 'file',
    note: 'edit-3',
    appointments: 'calendar',
    messages: 'message-circle',
    channelStates: 'message-circle',
    notifications: 'bell',
    clockIn: 'log-in',
    clockOut: 'log-out',
    breaks: 'coffee',
    timeRequests: 'clock',
    templates: 'clipboard',
    submissions: 'clipboard',
};

const TEXT_FIELDS = [
    'title',
    'name',
    'client',
    'address',
    'description',
    'locationNote',
    'text',
    'noteText',
    'note',
    'reason',
    'reviewComment',
];
const TIME_FIELDS = ['clockIn', 'clockOut', 'startsAt', 'endsAt', 'proposedStart', 'proposedEnd'];

function getKind({ collection, payload }, record) {
    if (collection === 'fileItems') {
        return record?.kind ?? 'document';
    }
    return collection === 'timeEntries'
        ? ['clockIn', 'clockOut', 'breaks'].find((field) => payload[field])
        : collection;
}

function listAnswerTexts({ payload, localFields }) {
    const typedFields = localFields.fields?.filter(({ type }) => ['text', 'number', 'select', 'date'].includes(type));
    return (typedFields ?? [])
        .filter(({ key }) => (payload.values?.[key] ?? null) !== null)
        .map(({ key, label }) => `${label}: ${payload.values[key]}`);
}

/** Returns what the user typed in `item`, and the times that it holds. */
function listTexts(item, formatDateTime) {
    const listValues = (fields) => fields.map((field) => item.payload[field]).filter(Boolean);
    const timeText = listValues(TIME_FIELDS).map(formatDateTime).join(' – ');
    return [...listValues(TEXT_FIELDS), timeText, ...listAnswerTexts(item)].filter(Boolean);
}

/** Words an unsent change for its user. `record` is the record that it changes, if that is on this phone. */
export function useChangeDescription({ mainItem, items }) {
    const { t } = useTranslation();
    const { formatDateTime } = useFormatters();
    // An unreadable item has none of these fields.
    const item = { op: 'create', collection: 'unknown', payload: {}, localFields: {}, ...mainItem };
    const { data: record } = useRecord(item.collection, item.docId);
    const kind = getKind(item, record);
    const name = record?.title || record?.name || record?.templateName || record?.text;
    const kindText = t(`sync.kinds.${kind}`);
    const subject = name ? t('sync.namedChange', { kind: kindText, name }) : kindText;
    const localKeys = items.filter(({ op }) => op === 'upload').map(({ docId }) => docId);
    return {
        record,
        localKeys,
        icon: KIND_ICONS[kind],
        title:
            item.op === 'create' || item.collection === 'timeEntries'
                ? subject
                : t(`sync.operations.${item.op}`, { subject }),
        timeText: item.updatedAt && formatDateTime(item.updatedAt),
        texts: listTexts(item, formatDateTime),
        photos: localKeys.filter((key) => key.endsWith('.jpg')).map((storageKey) => ({ storageKey })),
    };
}
