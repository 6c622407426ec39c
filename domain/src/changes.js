import { dequal } from 'dequal';

/** Returns the entries of `values` that differ from those of `record`. */
export function pickChangedFields(record, values) {
    return Object.fromEntries(Object.entries(values).filter(([field, value]) => !dequal(record[field], value)));
}

export function hasFields(object) {
    return Object.keys(object).length > 0;
}

export function excludeIds(ids, excludedIds) {
    const excluded = new Set(excludedIds);
    return ids.filter((id) => !excluded.has(id));
}
