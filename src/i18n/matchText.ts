import {
  formatScore,
  getFirstName,
  getOppositeSide,
  getSidePlayers,
  type Match,
  type Player,
  type Side,
} from '@tramline/domain';
import {translate} from '.';
import {formatLevel} from './numbers';

export function formatFirstNames(players: Player[]): string {
  return players.map(player => getFirstName(player.displayName)).join(' / ');
}

/** `Ana Ribeiro` in singles, `Ana / Leo` in doubles. */
export function formatSideName(players: Player[]): string {
  return players.length === 1 ? players[0]!.displayName : formatFirstNames(players);
}

export function describePlayer({profileId, level}: Player): string {
  if (level !== null) {
    return translate('match.level', {level: formatLevel(level)});
  }
  return translate(profileId ? 'match.formerMember' : 'match.guest');
}

export function formatMatchContext(match: Match): string {
  const context = match.fixtureId
    ? translate('match.barrage')
    : (match.groupName ?? translate('match.friendly'));
  return match.retiredSide ? `${translate('match.retired')} · ${context}` : context;
}

/** One sentence for screen readers and for sharing, told from `firstSide`. */
export function describeMatch(match: Match, firstSide: Side): string {
  const formatNames = (side: Side): string =>
    getSidePlayers(match.players, side)
      .map(player => player.displayName)
      .join(translate('match.nameSeparator'));

  const sentence = translate(firstSide === match.winnerSide ? 'match.beat' : 'match.lostTo', {
    count: getSidePlayers(match.players, firstSide).length,
    names: formatNames(firstSide),
    opponents: formatNames(getOppositeSide(firstSide)),
    score: formatScore(match, firstSide),
  });
  return match.retiredSide ? `${sentence} ${translate('match.byRetirement')}` : sentence;
}
