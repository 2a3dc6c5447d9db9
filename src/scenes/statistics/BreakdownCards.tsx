import {
  countResults,
  MATCH_FORMATS,
  OPPONENT_BAND_GAP,
  OPPONENT_BANDS,
  type Statistics,
} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Row} from '@/components/Layout/Layout';
import {StatTile} from '@/components/StatTile/StatTile';
import {translate} from '@/i18n';
import {formatLevel, formatRate} from '@/i18n/numbers';
import {AreaCard} from './AreaCard';
import {RateCard} from './RateCard';
import {styles} from './styles';

interface RateTileProps {
  statistics: Statistics;
  category: 'tiebreaks' | 'decidingSets';
}

function RateTile({statistics, category}: RateTileProps): ReactNode {
  const winLoss = statistics[category];
  const name = translate(`statistics.category.${category}`);
  const evidence = translate('statistics.wonOfPlayed', {
    wins: winLoss.wins,
    resultCount: countResults(winLoss),
  });
  return (
    <StatTile
      label={winLoss.winRate === null ? name : `${name} · ${evidence}`}
      value={formatRate(winLoss.winRate)}
      valueColor={statistics.areaToImprove?.category === category ? 'danger' : 'text'}
    />
  );
}

export function BreakdownCards({statistics}: {statistics: Statistics}): ReactNode {
  return (
    <>
      <AreaCard statistics={statistics} />
      <Row style={styles.tiles}>
        <RateTile statistics={statistics} category="tiebreaks" />
        <RateTile statistics={statistics} category="decidingSets" />
      </Row>
      <RateCard
        title={translate('statistics.byOpponent')}
        rates={OPPONENT_BANDS.map(category => ({category, ...statistics.opponentBands[category]}))}
        hint={translate('statistics.bandHint', {gap: formatLevel(OPPONENT_BAND_GAP)})}
      />
      <RateCard
        title={translate('statistics.byFormat')}
        rates={MATCH_FORMATS.map(category => ({category, ...statistics.formats[category]}))}
      />
    </>
  );
}
