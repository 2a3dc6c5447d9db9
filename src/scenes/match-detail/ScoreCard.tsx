import {findProfileSide, getSidePlayers, type DisplayedMatch} from '@tramline/domain';
import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/Badge/Badge';
import {CourtCard} from '@/components/CourtCard/CourtCard';
import {Row} from '@/components/Layout/Layout';
import {getMatchBadge} from '@/components/MatchCard/matchBadge';
import {Scoreboard} from '@/components/Scoreboard/Scoreboard';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {formatFirstNames, describeMatch} from '@/i18n/matchText';
import {styles} from './styles';

export function ScoreCard({
  match,
  profileId,
}: {
  match: DisplayedMatch;
  profileId: string;
}): ReactNode {
  const ownSide = findProfileSide(match, profileId);
  const firstSide = ownSide ?? match.winnerSide;
  const winners = getSidePlayers(match.players, match.winnerSide);
  const badge = getMatchBadge(match, profileId) ?? {
    tone: 'primary',
    icon: Check,
    label: translate('match.status.confirmed'),
  };

  return (
    <CourtCard style={styles.scoreCard}>
      <Row style={styles.scoreCardHeader}>
        <Text variant="overline" color="onCourtMuted" numberOfLines={2}>
          {translate(`match.format.${match.format}`)} ·{' '}
          {translate(`match.scoring.${match.scoring}`)}
        </Text>
        <Badge {...badge} />
      </Row>
      <View>
        <Text role="heading" variant="title" color="onCourt" numberOfLines={2}>
          {ownSide === match.winnerSide
            ? translate('matchDetail.youWon')
            : translate('matchDetail.sideWon', {
                names: formatFirstNames(winners),
                count: winners.length,
              })}
        </Text>
        {match.retiredSide && (
          <Text variant="caption" color="onCourtMuted">
            {translate('match.sideRetired', {
              names: formatFirstNames(getSidePlayers(match.players, match.retiredSide)),
              count: winners.length,
            })}
          </Text>
        )}
      </View>
      <View accessible aria-label={describeMatch(match, firstSide)}>
        <Scoreboard match={match} firstSide={firstSide} isOnCourt />
      </View>
    </CourtCard>
  );
}
