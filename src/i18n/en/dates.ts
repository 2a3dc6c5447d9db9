export const dates = {
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  longDayFormat: 'dddd D MMMM',
  fullDateFormat: 'dddd D MMMM YYYY',
  monthFormat: 'MMMM YYYY',
};
