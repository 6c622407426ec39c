export const FIELD_TYPE_STYLES = {
    text: { icon: 'type', tone: 'blue' },
    number: { icon: 'hash', tone: 'teal' },
    checkbox: { icon: 'check-square', tone: 'green' },
    select: { icon: 'list', tone: 'violet' },
    date: { icon: 'calendar', tone: 'amber' },
    photo: { icon: 'camera', tone: 'orange' },
    signature: { icon: 'pen-tool', tone: 'gray' },
};
