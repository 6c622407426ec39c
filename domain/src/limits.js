const MEGABYTE = 1024 ** 2;

export const MAX_NAME_LENGTH = 200;
export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_TEXT_LENGTH = 4000;
export const MAX_NOTE_LENGTH = 20_000;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_PROJECT_MEMBERS = 2000;
export const MAX_PHOTO_COUNT = 10;
export const MAX_PHOTO_EDGE_PX = 2048;
export const MAX_FILE_BYTES = 50 * MEGABYTE;
export const MAX_JSON_BYTES = MEGABYTE;
export const MAX_BATCH_ITEMS = 50;
export const MAX_PAGE_SIZE = 1000;
