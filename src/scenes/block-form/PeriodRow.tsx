import {computeLastBookableDate, MAX_BLOCK_DAYS, shiftDate} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Chip} from '@/components/Chip/Chip';
import {DateSheet} from '@/components/DateSheet/DateSheet';
import {Row} from '@/components/Layout/Layout';
import {ListRow} from '@/components/ListRow/ListRow';
import {useSheet} from '@/components/Sheet/useSheet';
import {translate} from '@/i18n';
import {formatDay} from '@/i18n/dates';
import {TimeChip} from '../courts/TimeChip';
import type {BlockFormViewModel} from './useBlockFormViewModel';

const FIELD_NAMES = {
  start: {date: 'startsOn', time: 'startTime'},
  end: {date: 'endsOn', time: 'endTime'},
} as const;

interface PeriodRowProps {
  bound: keyof typeof FIELD_NAMES;
  viewModel: BlockFormViewModel;
}

export function PeriodRow({bound, viewModel}: PeriodRowProps): ReactNode {
  const {control, today, values} = viewModel;
  const dateSheet = useSheet();
  const fieldNames = FIELD_NAMES[bound];
  const date = values[fieldNames.date];
  const dateLabel = translate(`courts.period.${bound}.date`);

  return (
    <>
      <ListRow
        title={translate(`courts.period.${bound}.title`)}
        trailing={
          <Row>
            <Chip
              label={formatDay(date, today)}
              accessibilityLabel={`${dateLabel}, ${formatDay(date, today)}`}
              onPress={dateSheet.open}
            />
            <TimeChip
              control={control}
              name={fieldNames.time}
              label={translate(`courts.period.${bound}.time`)}
              isEndTime={bound === 'end'}
            />
          </Row>
        }
      />
      <DateSheet
        controller={dateSheet}
        title={dateLabel}
        value={date}
        minDate={bound === 'start' ? today : values.startsOn}
        maxDate={
          bound === 'start'
            ? computeLastBookableDate(today, null)
            : shiftDate(values.startsOn, MAX_BLOCK_DAYS)
        }
        onChange={nextDate => viewModel.setDate(fieldNames.date, nextDate)}
      />
    </>
  );
}
