export const groupAdmin = {};
