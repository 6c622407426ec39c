export const FILE_ITEM_INDEXES = [];
