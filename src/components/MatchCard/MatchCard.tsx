import {findProfileSide, getMatchResult, type DisplayedMatch} from '@tramline/domain';
import {memo, type ReactNode} from 'react';
import {formatDay} from '@/i18n/dates';
import {describeMatch, formatMatchContext} from '@/i18n/matchText';
import {Badge} from '../Badge/Badge';
import {Card} from '../Card/Card';
import {Column, Row} from '../Layout/Layout';
import {ResultBadge} from '../ResultBadge/ResultBadge';
import {Scoreboard} from '../Scoreboard/Scoreboard';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';
import {getMatchBadge} from './matchBadge';
import {styles} from './styles';

interface MatchCardProps {
  match: DisplayedMatch;
  ownProfileId: string;
  /** The player whose side comes first and whose result the badge shows. */
  viewedProfileId?: string;
  onPress: (matchId: string) => void;
}

function MatchCardView({
  match,
  ownProfileId,
  viewedProfileId = ownProfileId,
  onPress,
}: MatchCardProps): ReactNode {
  const viewedSide = findProfileSide(match, viewedProfileId);
  const firstSide = viewedSide ?? match.winnerSide;
  const badge = getMatchBadge(match, ownProfileId);
  const caption = `${formatDay(match.playedOn)} · ${formatMatchContext(match)}`;
  const label = [describeMatch(match, firstSide), caption, badge?.label].filter(Boolean).join('. ');

  return (
    <Touchable aria-label={label} onPress={() => onPress(match.id)}>
      <Card style={styles.card}>
        <Row style={styles.header}>
          {viewedSide && <ResultBadge result={getMatchResult(match, viewedProfileId)} />}
          <Column isFlexible>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {caption}
            </Text>
          </Column>
          {badge && <Badge {...badge} />}
        </Row>
        <Scoreboard match={match} firstSide={firstSide} />
      </Card>
    </Touchable>
  );
}

export const MatchCard = memo(MatchCardView);
