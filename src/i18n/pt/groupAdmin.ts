import type * as en from '../en/groupAdmin';

export const groupAdmin: typeof en.groupAdmin = {};
