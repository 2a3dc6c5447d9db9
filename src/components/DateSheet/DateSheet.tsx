import {DATE_FORMAT} from '@tramline/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment';
import type {ReactNode} from 'react';
import DateTimePicker, {type DateType} from 'react-native-ui-datepicker';
import {Icon} from '../Icon/Icon';
import {Sheet} from '../Sheet/Sheet';
import type {SheetHandle} from '../Sheet/useSheet';
import {useCalendarStyles} from './styles';

const CALENDAR_ICONS = {
  IconPrev: <Icon icon={ChevronLeft} />,
  IconNext: <Icon icon={ChevronRight} />,
};

/** Every date is a calendar date, `YYYY-MM-DD`. */
interface DateSheetProps {
  controller: SheetHandle;
  title: string;
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange: (date: string) => void;
}

export function DateSheet({
  controller,
  title,
  value,
  minDate,
  maxDate,
  onChange,
}: DateSheetProps): ReactNode {
  const calendarStyles = useCalendarStyles();

  function handleChange({date}: {date: DateType}): void {
    onChange(moment(date?.valueOf()).format(DATE_FORMAT));
    controller.close();
  }

  return (
    <Sheet controller={controller} title={title}>
      <DateTimePicker
        mode="single"
        date={value}
        minDate={minDate}
        maxDate={maxDate}
        locale={moment.locale()}
        firstDayOfWeek={1}
        weekdaysFormat="short"
        components={CALENDAR_ICONS}
        styles={calendarStyles}
        onChange={handleChange}
      />
    </Sheet>
  );
}
