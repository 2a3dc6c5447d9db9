export const seasonForm = {};
