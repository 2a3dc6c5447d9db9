import type {Season, SeasonSummary} from '@tramline/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {Icon} from '@/components/Icon/Icon';
import {IconButton} from '@/components/IconButton/IconButton';
import {Row} from '@/components/Layout/Layout';
import {OptionSheet} from '@/components/Sheet/OptionSheet';
import {useSheet} from '@/components/Sheet/useSheet';
import {Text} from '@/components/Text/Text';
import {Touchable} from '@/components/Touchable/Touchable';
import {translate} from '@/i18n';
import {describeSeason} from '@/i18n/seasonText';
import {useIsCompactWidth} from '../shared/useIsCompactWidth';
import {styles} from './styles';
import type {BarrageViewModel} from './useBarrageViewModel';

interface SeasonSelectorProps {
  season: Season;
  summaries: SeasonSummary[];
  viewModel: BarrageViewModel;
}

function OwnDivisionButton({onPress}: {onPress: () => void}): ReactNode {
  const props = {icon: LocateFixed, label: translate('barrage.myDivision'), onPress};
  return useIsCompactWidth() ? (
    <IconButton {...props} />
  ) : (
    <Button variant="secondary" size="small" {...props} />
  );
}

export function SeasonSelector({season, summaries, viewModel}: SeasonSelectorProps): ReactNode {
  const seasonSheet = useSheet();
  const {ownDivisionRank} = viewModel;
  const options = summaries
    .filter(summary => summary.status !== 'draft')
    .map(summary => ({
      value: summary.id,
      label: summary.name,
      description: describeSeason(summary),
    }));

  return (
    <Row>
      <Touchable
        aria-label={`${translate('barrage.season')}: ${season.name}, ${describeSeason(season)}`}
        onPress={seasonSheet.open}
        style={styles.seasonButton}>
        <Row gap="xs">
          <Text variant="heading" numberOfLines={1}>
            {season.name}
          </Text>
          <Icon icon={ChevronDown} />
        </Row>
        <Text variant="caption" color="textMuted">
          {describeSeason(season)}
        </Text>
      </Touchable>
      {ownDivisionRank !== undefined && season.divisionCount > 1 && (
        <OwnDivisionButton onPress={() => viewModel.selectDivision(ownDivisionRank)} />
      )}
      <OptionSheet
        controller={seasonSheet}
        label={translate('barrage.season')}
        options={options}
        value={season.id}
        onChange={viewModel.selectSeason}
      />
    </Row>
  );
}
