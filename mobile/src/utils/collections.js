/** Like `Map.groupBy`, which Hermes lacks. */
export function groupItemsBy(items, getKey) {
    const groups = new Map();
    for (const item of items) {
        const key = getKey(item);
        if (!groups.has(key)) {
            groups.set(key, []);
        }
        groups.get(key).push(item);
    }
    return groups;
}

export function toggleValue(values, value) {
    return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
