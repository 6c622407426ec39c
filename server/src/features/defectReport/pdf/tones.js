import { tones } from '../../../exports/pdf/theme.js';

export const STATUS_TONES = {
    open: tones.blue,
    in_progress: tones.violet,
    ready_for_check: tones.teal,
    closed: tones.green,
};
export const PRIORITY_TONES = { low: tones.gray, medium: tones.amber, high: tones.orange, critical: tones.red };
