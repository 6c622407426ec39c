export const REQUEST_TYPE_STYLES = {
    correction: { icon: 'clock', tone: 'blue' },
    missing: { icon: 'plus-circle', tone: 'teal' },
    absence: { icon: 'sun', tone: 'violet' },
};
