import {formatScore, getSidePlayers} from '@tramline/domain';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactNode} from 'react';
import {CourtCard} from '@/components/CourtCard/CourtCard';
import {IconTile} from '@/components/IconTile/IconTile';
import {Column, Row} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import type {MatchToSave} from '@/data/match-queue/enqueue';
import {translate} from '@/i18n';
import {formatFirstNames} from '@/i18n/matchText';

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

/** Shown as soon as the score decides the match, when some players may still be missing. */
export function ResultCard({match}: {match: MatchToSave}): ReactNode {
  return (
    <CourtCard accessible aria-live="polite">
      <Row gap="md">
        <IconTile icon={Trophy} tone="primary" />
        <Column isFlexible>
          <Text variant="heading" color="onCourt">
            {describeResult(match)}
          </Text>
        </Column>
      </Row>
    </CourtCard>
  );
}
