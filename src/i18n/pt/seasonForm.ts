import type * as en from '../en/seasonForm';

export const seasonForm: typeof en.seasonForm = {};
