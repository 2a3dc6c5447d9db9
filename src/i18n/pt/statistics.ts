import type * as en from '../en/statistics';

export const statistics: typeof en.statistics = {};
