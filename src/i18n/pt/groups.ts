import type * as en from '../en/groups';

export const groups: typeof en.groups = {};

export const groupsErrors: typeof en.groupsErrors = {};
