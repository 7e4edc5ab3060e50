export const metro = {};
