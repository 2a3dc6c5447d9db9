import {MATCH_FORMATS, MATCH_RESULTS} from '@tramline/domain';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {Chip} from '@/components/Chip/Chip';
import {ChipRow} from '@/components/Chip/ChipRow';
import {translate} from '@/i18n';
import type {MatchHistoryViewModel} from './useMatchHistoryViewModel';

export function FilterChips({viewModel}: {viewModel: MatchHistoryViewModel}): ReactNode {
  const {filters, filterCount, groupOptions, changeFilters, resetFilters} = viewModel;
  const selectedGroup = groupOptions.find(({value}) => value && value === filters.groupId);
  return (
    <ChipRow>
      <Chip
        label={translate('history.all')}
        isSelected={filterCount === 0}
        onPress={resetFilters}
      />
      {selectedGroup && (
        <Chip
          isSelected
          icon={X}
          label={selectedGroup.label}
          onPress={() => changeFilters({groupId: undefined})}
        />
      )}
      {MATCH_FORMATS.map(format => (
        <Chip
          key={format}
          label={translate(`match.format.${format}`)}
          isSelected={filters.format === format}
          onPress={() => changeFilters({format: filters.format === format ? undefined : format})}
        />
      ))}
      {MATCH_RESULTS.map(result => (
        <Chip
          key={result}
          label={translate(`history.results.${result}`)}
          isSelected={filters.result === result}
          onPress={() => changeFilters({result: filters.result === result ? undefined : result})}
        />
      ))}
    </ChipRow>
  );
}
