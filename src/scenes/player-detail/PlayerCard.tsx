import type {PlayerDetail} from '@tramline/domain';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactNode} from 'react';
import {Avatar} from '@/components/Avatar/Avatar';
import {Badge} from '@/components/Badge/Badge';
import {CourtCard} from '@/components/CourtCard/CourtCard';
import {Column, Row} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {formatLevel} from '@/i18n/numbers';
import {formatDivision} from '@/i18n/seasonText';
import {useIsCompactWidth} from '../shared/useIsCompactWidth';
import {styles} from './styles';

export function PlayerCard({player}: {player: PlayerDetail}): ReactNode {
  const {displayName, hand, currentDivision, level} = player;
  const isCompactWidth = useIsCompactWidth();
  return (
    <CourtCard accessible>
      <Row gap="md">
        <Avatar player={player} size={isCompactWidth ? 40 : 60} />
        <Column isFlexible>
          <Text role="heading" variant="heading" color="onCourt" numberOfLines={3}>
            {displayName}
          </Text>
          <Text variant="caption" color="onCourtMuted">
            {translate(`statistics.player.hand.${hand}`)}
          </Text>
          <Row style={styles.division}>
            {currentDivision ? (
              <Badge tone="primary" icon={Trophy} label={formatDivision(currentDivision.rank)} />
            ) : (
              <Badge label={translate('statistics.player.noDivision')} />
            )}
          </Row>
        </Column>
        <Column>
          <Text variant="title" color="onCourt" allowFontScaling={false}>
            {formatLevel(level)}
          </Text>
          <Text variant="overline" color="onCourtMuted" isCentered>
            {translate('statistics.chart.level')}
          </Text>
        </Column>
      </Row>
    </CourtCard>
  );
}
