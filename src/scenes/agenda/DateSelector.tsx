import {MIN_DATE, shiftDate} from '@tramline/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {ChipRow} from '@/components/Chip/ChipRow';
import {DateSheet} from '@/components/DateSheet/DateSheet';
import {Icon} from '@/components/Icon/Icon';
import {Column, Row} from '@/components/Layout/Layout';
import {useSheet} from '@/components/Sheet/useSheet';
import {Text} from '@/components/Text/Text';
import {Touchable} from '@/components/Touchable/Touchable';
import {translate} from '@/i18n';
import {formatMonth} from '@/i18n/dates';
import {DayCell} from './DayCell';
import {useStyles} from './styles';
import type {AgendaViewModel} from './useAgendaViewModel';

const STRIP_DAY_COUNT = 21;

export function DateSelector({agenda}: {agenda: AgendaViewModel}): ReactNode {
  const {today, lastDate, date, selectDate} = agenda;
  const styles = useStyles();
  const dateSheet = useSheet();
  const [stripStartDate, setStripStartDate] = useState<string>();
  const firstDate = stripStartDate ?? today;
  const dates = Array.from({length: STRIP_DAY_COUNT}, (_, index) => shiftDate(firstDate, index));

  function jumpToDate(nextDate: string): void {
    selectDate(nextDate);
    setStripStartDate(nextDate === today ? undefined : shiftDate(nextDate, -1));
  }

  return (
    <Column gap="xs">
      <Row gap="lg" style={styles.monthRow}>
        <Touchable
          aria-label={`${translate('agenda.pickDate')}, ${formatMonth(date)}`}
          hitSlop={4}
          onPress={dateSheet.open}
          style={styles.monthButton}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {formatMonth(date)}
          </Text>
          <Icon icon={ChevronDown} size={16} />
        </Touchable>
        <Button
          variant="link"
          size="small"
          label={translate('agenda.myBookings')}
          onPress={agenda.openOwnReservations}
        />
      </Row>
      <ChipRow key={firstDate}>
        {!dates.includes(today) && (
          <Button
            variant="secondary"
            size="small"
            label={translate('dates.today')}
            onPress={() => jumpToDate(today)}
          />
        )}
        {dates
          .filter(stripDate => stripDate <= lastDate)
          .map(stripDate => (
            <DayCell
              key={stripDate}
              date={stripDate}
              isSelected={stripDate === date}
              onPress={() => selectDate(stripDate)}
            />
          ))}
      </ChipRow>
      <DateSheet
        controller={dateSheet}
        title={translate('agenda.pickDate')}
        value={date}
        minDate={MIN_DATE}
        maxDate={lastDate}
        onChange={jumpToDate}
      />
    </Column>
  );
}
