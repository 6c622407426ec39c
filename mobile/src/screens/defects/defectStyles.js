export const PRIORITY_STYLES = {
    low: { icon: 'chevron-down', tone: 'gray' },
    medium: { icon: 'chevron-up', tone: 'amber' },
    high: { icon: 'chevrons-up', tone: 'orange' },
    critical: { icon: 'alert-octagon', tone: 'red' },
};

export const STATUS_STYLES = {
    open: { icon: 'circle', tone: 'blue' },
    in_progress: { icon: 'tool', tone: 'violet' },
    ready_for_check: { icon: 'eye', tone: 'teal' },
    closed: { icon: 'check-circle', tone: 'green' },
};
