import {findStanding, getNextDivisionRank, type Division} from '@tramline/domain';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactNode} from 'react';
import {Avatar} from '@/components/Avatar/Avatar';
import {Badge} from '@/components/Badge/Badge';
import {CourtCard} from '@/components/CourtCard/CourtCard';
import {Icon} from '@/components/Icon/Icon';
import {Column, Row} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {MOVEMENT_APPEARANCES} from './movementAppearance';

/** The winner of a closed division, and where the user goes if they played in it. */
export function WinnerCard({
  division,
  profileId,
}: {
  division: Division;
  profileId: string;
}): ReactNode {
  const winner = division.standings[0]!;
  const ownMovement = findStanding(division, profileId)?.movement;

  return (
    <CourtCard accessible>
      <Column gap="md">
        <Row gap="md">
          <Avatar player={winner.player} size={52} />
          <Column isFlexible>
            <Text variant="overline" color="onCourtMuted">
              {translate('barrage.winner', {rank: division.rank})}
            </Text>
            <Text variant="stat" color="onCourt" numberOfLines={1}>
              {winner.player.displayName}
            </Text>
          </Column>
          <Icon icon={Trophy} color="primary" size={28} />
        </Row>
        {ownMovement && (
          <Row>
            <Badge
              {...MOVEMENT_APPEARANCES[ownMovement]}
              label={translate(`barrage.movement.own.${ownMovement}`, {
                rank: getNextDivisionRank(division.rank, ownMovement),
              })}
            />
          </Row>
        )}
      </Column>
    </CourtCard>
  );
}
