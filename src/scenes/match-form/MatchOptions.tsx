import {MATCH_FORMATS, MIN_DATE, SCORINGS} from '@tramline/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import type {ReactNode} from 'react';
import {Chip} from '@/components/Chip/Chip';
import {ChipRow} from '@/components/Chip/ChipRow';
import {DateSheet} from '@/components/DateSheet/DateSheet';
import {SegmentedControl} from '@/components/SegmentedControl/SegmentedControl';
import {OptionSheet} from '@/components/Sheet/OptionSheet';
import {useSheet} from '@/components/Sheet/useSheet';
import {translate} from '@/i18n';
import {formatDay, getToday} from '@/i18n/dates';
import type {MatchFormViewModel} from './useMatchFormViewModel';

/** The format, date, scoring and group of the match. */
export function MatchOptions({viewModel}: {viewModel: MatchFormViewModel}): ReactNode {
  const {lineupEntry, scoreEntry, playedOn} = viewModel;
  const dateSheet = useSheet();
  const scoringSheet = useSheet();
  const groupSheet = useSheet();

  const {scoring} = scoreEntry.draft;
  const dateLabel = formatDay(playedOn);
  const scoringLabel = translate(`match.scoring.${scoring}`);
  const groupLabel = viewModel.groupName ?? translate('matchForm.noGroup');
  const formatOptions = MATCH_FORMATS.map(value => ({
    value,
    label: translate(`match.format.${value}`),
  }));
  const scoringOptions = SCORINGS.map(value => ({
    value,
    label: translate(`match.scoring.${value}`),
    description: translate(`matchForm.scoringHints.${value}`),
  }));
  const groupOptions = [
    ...lineupEntry.groups.map(group => ({value: group.id, label: group.name})),
    {
      value: null,
      label: translate('matchForm.noGroup'),
      description: translate('matchForm.noGroupHint'),
    },
  ];

  return (
    <>
      <SegmentedControl
        label={translate('match.formatLabel')}
        options={formatOptions}
        value={lineupEntry.format}
        onChange={lineupEntry.setFormat}
      />
      <ChipRow>
        <Chip
          icon={Calendar}
          label={dateLabel}
          accessibilityLabel={`${translate('matchForm.date')}: ${dateLabel}`}
          onPress={dateSheet.open}
        />
        <Chip
          hasOptions
          label={scoringLabel}
          accessibilityLabel={`${translate('matchForm.scoring')}: ${scoringLabel}`}
          onPress={scoringSheet.open}
        />
        {(lineupEntry.groups.length > 0 || lineupEntry.groupId !== null) && (
          <Chip
            hasOptions
            label={groupLabel}
            accessibilityLabel={`${translate('match.group')}: ${groupLabel}`}
            onPress={groupSheet.open}
          />
        )}
      </ChipRow>
      <DateSheet
        controller={dateSheet}
        title={translate('matchForm.date')}
        value={playedOn}
        minDate={MIN_DATE}
        maxDate={getToday()}
        onChange={viewModel.setPlayedOn}
      />
      <OptionSheet
        controller={scoringSheet}
        label={translate('matchForm.scoring')}
        options={scoringOptions}
        value={scoring}
        onChange={value => scoreEntry.dispatch({type: 'scoringChanged', scoring: value})}
      />
      <OptionSheet
        controller={groupSheet}
        label={translate('match.group')}
        options={groupOptions}
        value={lineupEntry.groupId}
        onChange={lineupEntry.setGroupId}
      />
    </>
  );
}
