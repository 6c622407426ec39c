// A link holds only balanced parentheses, and does not end in punctuation.
const LINK_PATTERN =
    /\b((?:https?:\/\/|www\.)(?:[^\s<>"()]|\([^\s<>"()]*\))*(?:[^\s<>"().,;:!?'“”‘’«»\]…]|\([^\s<>"()]*\)))/i;

function getUrl(linkText) {
    // Android matches a scheme by letter case, and keyboards capitalize the first word.
    return /^www\./i.test(linkText)
        ? `https://${linkText}`
        : linkText.replace(/^\w+/, (scheme) => scheme.toLowerCase());
}

/** Splits `text` into `{ text, url }` parts. `url` is null outside a web link. */
export function splitLinks(text) {
    return text
        .split(LINK_PATTERN)
        .map((part, index) => ({ text: part, url: index % 2 === 1 ? getUrl(part) : null }))
        .filter((part) => part.text !== '');
}
