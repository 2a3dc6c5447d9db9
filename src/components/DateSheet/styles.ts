import {createStylesHook, RADIUS, SPACING, TYPOGRAPHY} from '@/theme';

/** The keys are the element names of react-native-ui-datepicker. */
export const useCalendarStyles = createStylesHook(({colors}) => {
  const label = {...TYPOGRAPHY.bodyStrong, color: colors.text};
  const heading = {...TYPOGRAPHY.heading, color: colors.text};
  const selected = {backgroundColor: colors.primary, borderRadius: RADIUS.cell};
  const selectedLabel = {color: colors.onPrimary};
  const arrow = {padding: SPACING.md};
  return {
    button_prev: arrow,
    button_next: arrow,
    month_selector_label: heading,
    year_selector_label: heading,
    weekday_label: {...TYPOGRAPHY.overline, color: colors.textMuted},
    day_label: label,
    month_label: label,
    year_label: label,
    today: {backgroundColor: colors.control, borderRadius: RADIUS.cell},
    disabled: {opacity: 0.3},
    selected,
    selected_label: selectedLabel,
    selected_month: selected,
    selected_month_label: selectedLabel,
    selected_year: selected,
    selected_year_label: selectedLabel,
  };
});
