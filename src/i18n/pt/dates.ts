import type * as en from '../en/dates';

export const dates: typeof en.dates = {
  today: 'Hoje',
  yesterday: 'Ontem',
  tomorrow: 'Amanhã',
  longDayFormat: 'dddd, D [de] MMMM',
  fullDateFormat: 'dddd, D [de] MMMM [de] YYYY',
  monthFormat: 'MMMM [de] YYYY',
};
