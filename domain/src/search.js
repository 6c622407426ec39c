function foldText(text) {
    return text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase();
}

/** True when every word of `searchText` occurs in `fields`, ignoring letter case and accents. */
export function matchesSearch(searchText, fields) {
    const text = foldText(fields.join(' '));
    return foldText(searchText)
        .split(/\s+/)
        .every((word) => text.includes(word));
}
