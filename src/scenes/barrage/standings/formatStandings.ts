import type {Division, Movement, Season, Standing} from '@tramline/domain';
import {translate} from '@/i18n';
import {describeSeason, formatDivision} from '@/i18n/seasonText';

const MOVEMENT_SUFFIXES: Record<Movement, string> = {up: ' ↑', down: ' ↓', stay: ''};

function formatStanding({rank, player, points, wins, losses, movementZone}: Standing): string {
  const line = translate('barrage.share.line', {
    rank,
    name: player.displayName,
    points: translate('barrage.pointCount', {count: points}),
    wins,
    losses,
  });
  return (
    line + (movementZone ? MOVEMENT_SUFFIXES[movementZone] : ` · ${translate('barrage.withdrawn')}`)
  );
}

/** Plain text for a chat, whose proportional font would misalign columns. */
export function formatStandings(season: Season, divisions: Division[]): string {
  const sections = divisions.map(({rank, standings}) =>
    [formatDivision(rank), ...standings.map(formatStanding)].join('\n'),
  );
  return [`${season.name}\n${describeSeason(season)}`, ...sections].join('\n\n');
}
