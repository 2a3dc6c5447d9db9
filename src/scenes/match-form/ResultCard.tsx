import {
  formatScore,
  getFirstName,
  getPlayerKey,
  getSidePlayers,
  hasGuest,
  type LevelChange,
  type Player,
} from '@tramline/domain';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactNode} from 'react';
import {Avatar} from '@/components/Avatar/Avatar';
import {CourtCard} from '@/components/CourtCard/CourtCard';
import {IconTile} from '@/components/IconTile/IconTile';
import {Column, Row} from '@/components/Layout/Layout';
import {LevelChangeBadge} from '@/components/LevelChangeBadge/LevelChangeBadge';
import {Text} from '@/components/Text/Text';
import type {MatchToSave} from '@/data/match-queue/enqueue';
import {translate} from '@/i18n';
import {preventScoreBreaks} from '@/i18n/lineBreaks';
import {formatFirstNames} from '@/i18n/matchText';
import {describeLevelChange, formatLevelTransition} from '@/i18n/numbers';
import {useLevelPrediction, type LevelPrediction} from '../shared/useLevelPrediction';

function describeResult(match: MatchToSave): string {
  const score = formatScore(match, match.winnerSide);
  const winners = getSidePlayers(match.players, match.winnerSide);
  const names = formatFirstNames(winners) || translate('matchForm.yourOpponent');
  const sentence =
    match.winnerSide === 1
      ? translate('matchForm.youWin', {score})
      : translate('matchForm.sideWins', {names, score, count: Math.max(1, winners.length)});
  return match.retiredSide ? `${sentence} ${translate('match.byRetirement')}` : sentence;
}

/** The user is the first player of the form's match. */
function describeOwnLevel(match: MatchToSave, prediction: LevelPrediction | null): string | null {
  if (!prediction) {
    return hasGuest(match) ? translate('matchForm.guestHint') : null;
  }
  const transition = formatLevelTransition(prediction.changes[0]!);
  const names = getSidePlayers(match.players, 2)
    .map(player => getFirstName(player.displayName))
    .join(` ${translate('statistics.levels.or')} `);
  return match.status === 'pending'
    ? translate('statistics.levels.ownPending', {transition, names})
    : translate('statistics.levels.own', {transition});
}

function PlayerChange({player, change}: {player: Player; change: LevelChange}): ReactNode {
  return (
    <Row>
      <Avatar player={player} size={32} />
      <Column isFlexible>
        <Text variant="label" color="onCourt" numberOfLines={1}>
          {player.displayName}
        </Text>
        <Text variant="caption" color="onCourtMuted">
          {describeLevelChange(change)}
        </Text>
      </Column>
      <LevelChangeBadge {...change} />
    </Row>
  );
}

/** Shown as soon as the score decides the match, when some players may still be missing. */
export function ResultCard({match}: {match: MatchToSave}): ReactNode {
  const prediction = useLevelPrediction(match);
  const ownLevelText = describeOwnLevel(match, prediction);
  return (
    <CourtCard accessible aria-live="polite">
      <Column gap="md">
        <Row gap="md">
          <IconTile icon={Trophy} tone="primary" />
          <Column isFlexible>
            <Text variant="heading" color="onCourt">
              {preventScoreBreaks(describeResult(match))}
            </Text>
            {ownLevelText !== null && (
              <Text variant="caption" color="onCourtMuted">
                {ownLevelText}
              </Text>
            )}
          </Column>
        </Row>
        {prediction &&
          match.players.map((player, playerIndex) => (
            <PlayerChange
              key={getPlayerKey(player)}
              player={player}
              change={prediction.changes[playerIndex]!}
            />
          ))}
        {prediction?.isEstimate && (
          <Text variant="caption" color="onCourtMuted">
            {translate('statistics.levels.estimate')}
          </Text>
        )}
      </Column>
    </CourtCard>
  );
}
