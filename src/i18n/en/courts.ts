export const courts = {};
