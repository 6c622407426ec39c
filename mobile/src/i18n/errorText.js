const BYTES_PER_MEGABYTE = 1024 ** 2;

export function describeFieldError(t, code) {
    return t([`errors.fields.${code}`, 'errors.fields.invalid']);
}

/** Words an ApiError, a NetworkError or a stored `{ code, details }` for the user. */
export function describeError(t, { code, details = {} }) {
    const [fieldCode] = Object.values(details.fields ?? {});
    if (fieldCode) {
        return describeFieldError(t, fieldCode);
    }
    const replace = { ...details, maxMegabytes: Math.round(details.maxBytes / BYTES_PER_MEGABYTE) };
    if (code === 'status_conflict') {
        replace.status = t(`defects.status.${details.status}`);
    }
    return t([`errors.codes.${code}`, 'errors.codes.unknown'], { replace });
}
