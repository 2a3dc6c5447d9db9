import type {RankingEntry} from '@tramline/domain';
import {translate} from '@/i18n';
import {formatOrdinal} from '@/i18n/numbers';

export function formatPointCount(count: number): string {
  return translate('groups.ranking.pointCount', {count});
}

/** The entry as one sentence, for screen readers. */
export function describeRankingEntry({player, rank, points, wins, losses}: RankingEntry): string {
  return translate('groups.ranking.entryLabel', {
    name: player.displayName,
    rank: formatOrdinal(rank),
    points: formatPointCount(points),
    wins,
    losses,
  });
}
