export const TIME_REQUEST_INDEXES = [];
