import { matchesSearch } from '@chalkline/domain/search';

const LEADING_WORD_COUNT = 6;
const MAX_WORD_COUNT = 40;

/** Returns the `{ word, isMatch }` entries of `text`, from shortly before its first match of `searchText`. */
export function buildExcerpt(text, searchText) {
    const searchWords = searchText.trim().split(/\s+/);
    const entries = text.split(/\s+/).map((word) => ({
        word,
        isMatch: searchWords.some((searchWord) => matchesSearch(searchWord, [word])),
    }));
    const startIndex = Math.max(0, entries.findIndex(({ isMatch }) => isMatch) - LEADING_WORD_COUNT);
    const excerpt = entries.slice(startIndex, startIndex + MAX_WORD_COUNT);
    return startIndex > 0 ? [{ word: '…', isMatch: false }, ...excerpt] : excerpt;
}
