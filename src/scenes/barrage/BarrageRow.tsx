import {findLatestSeason, type Group, type OwnDivision, type SeasonSummary} from '@tramline/domain';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactNode} from 'react';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {useGetOwnDivisionsQuery, useGetSeasonsQuery} from '@/data/endpoints/seasons';
import {useOwnDivision} from '@/data/seasonHooks';
import {translate} from '@/i18n';
import {formatOrdinal} from '@/i18n/numbers';
import {describeSeason} from '@/i18n/seasonText';
import {useAppNavigation} from '../routes';
import {useRefreshOnFocus} from '../shared/useRefreshOnFocus';

function describeOwnDivision({rank, standingRank}: OwnDivision): string {
  return standingRank
    ? translate('barrage.ownPosition', {position: formatOrdinal(standingRank), rank})
    : translate('barrage.ownDivision', {rank});
}

/** `seasons` is undefined until it has loaded. */
function describeBarrage(seasons: SeasonSummary[] | undefined): string {
  const season = seasons && findLatestSeason(seasons);
  if (!season) {
    return translate(seasons ? 'barrage.row.noSeason' : 'barrage.row.hint');
  }
  return season.status === 'closed' ? translate('barrage.row.closed') : describeSeason(season);
}

export function BarrageRow({group}: {group: Group}): ReactNode {
  const navigation = useAppNavigation();
  const seasonsQuery = useGetSeasonsQuery(group.id);
  useRefreshOnFocus(seasonsQuery);
  useRefreshOnFocus(useGetOwnDivisionsQuery());
  const ownDivision = useOwnDivision(group.id);
  const seasons = seasonsQuery.currentData?.items;
  const seasonName = ownDivision?.seasonName ?? findLatestSeason(seasons ?? [])?.name;

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={Trophy} tone="primary" />}
        title={[translate('barrage.title'), seasonName].filter(Boolean).join(' · ')}
        subtitle={ownDivision ? describeOwnDivision(ownDivision) : describeBarrage(seasons)}
        onPress={() => navigation.push('Barrage', {groupId: group.id})}
      />
    </ListGroup>
  );
}
