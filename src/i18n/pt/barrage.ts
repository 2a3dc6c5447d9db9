import type * as en from '../en/barrage';

export const barrage: typeof en.barrage = {};

export const barrageErrors: typeof en.barrageErrors = {};
