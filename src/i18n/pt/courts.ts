import type * as en from '../en/courts';

export const courts: typeof en.courts = {};
