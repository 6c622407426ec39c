export const PHASE_STYLES = {
    upcoming: { icon: 'calendar', tone: 'blue' },
    running: { icon: 'play', tone: 'green' },
    ended: { icon: 'check', tone: 'gray' },
};
