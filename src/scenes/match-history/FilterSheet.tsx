import {MATCH_FORMATS, MATCH_RESULTS} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {Field} from '@/components/Field/Field';
import {OptionList} from '@/components/OptionList/OptionList';
import {SegmentedControl} from '@/components/SegmentedControl/SegmentedControl';
import {Sheet} from '@/components/Sheet/Sheet';
import {translate} from '@/i18n';
import type {MatchHistoryViewModel} from './useMatchHistoryViewModel';

export function FilterSheet({viewModel}: {viewModel: MatchHistoryViewModel}): ReactNode {
  const {filterSheet, filters, groupOptions, history, changeFilters, resetFilters} = viewModel;
  const count = history.data?.totalCount ?? null;
  const allOption = {value: undefined, label: translate('history.all')};
  const formatOptions = MATCH_FORMATS.map(value => ({
    value,
    label: translate(`match.format.${value}`),
  }));
  const resultOptions = MATCH_RESULTS.map(value => ({
    value,
    label: translate(`history.results.${value}`),
  }));

  return (
    <Sheet
      controller={filterSheet}
      title={translate('history.filterTitle')}
      action={{label: translate('history.reset'), onPress: resetFilters}}
      footer={
        <Button
          label={
            count === null
              ? translate('history.showMatches')
              : translate('history.showCount', {count})
          }
          onPress={filterSheet.close}
        />
      }>
      <Field label={translate('match.formatLabel')}>
        <SegmentedControl
          label={translate('match.formatLabel')}
          options={[allOption, ...formatOptions]}
          value={filters.format}
          onChange={format => changeFilters({format})}
        />
      </Field>
      <Field label={translate('history.result')}>
        <SegmentedControl
          label={translate('history.result')}
          options={[allOption, ...resultOptions]}
          value={filters.result}
          onChange={result => changeFilters({result})}
        />
      </Field>
      <Field label={translate('match.group')}>
        <OptionList
          label={translate('match.group')}
          options={groupOptions}
          value={filters.groupId}
          onChange={groupId => changeFilters({groupId})}
        />
      </Field>
    </Sheet>
  );
}
