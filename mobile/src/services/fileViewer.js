export const fileViewer = {};
