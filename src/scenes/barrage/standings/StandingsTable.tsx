import type {Division, Season} from '@tramline/domain';
import Info from 'lucide-react-native/icons/info';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/Button/Button';
import {Column, Row} from '@/components/Layout/Layout';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {useSheet} from '@/components/Sheet/useSheet';
import {Text} from '@/components/Text/Text';
import {useProfile} from '@/data/hooks';
import {translate} from '@/i18n';
import {useAppNavigation} from '../../routes';
import {MovementArrow} from './MovementArrow';
import {RulesSheet} from './RulesSheet';
import {StandingRow} from './StandingRow';
import {useStyles} from './styles';

const COLUMNS = [
  {key: 'played', styleName: 'countCell'},
  {key: 'wins', styleName: 'countCell'},
  {key: 'losses', styleName: 'countCell'},
  {key: 'sets', styleName: 'setsCell'},
  {key: 'points', styleName: 'pointsCell'},
] as const;

const DIRECTIONS = ['up', 'down'] as const;

/** A larger column heading would be wider than the figures below it. */
const MAX_HEADING_SCALE = 1.15;

export function StandingsTable({
  season,
  division,
}: {
  season: Season;
  division: Division;
}): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const ownProfileId = useProfile().id;
  const rulesSheet = useSheet();
  const tense = season.status === 'closed' ? 'closed' : 'active';
  const directions = DIRECTIONS.filter(direction =>
    division.standings.some(standing => standing.movementZone === direction),
  );

  return (
    <>
      <ListGroup>
        <View aria-hidden style={[styles.row, styles.headerRow]}>
          <Column isFlexible>
            <Text variant="overline" color="textMuted" numberOfLines={1}>
              {translate('barrage.standings.title')}
            </Text>
          </Column>
          {COLUMNS.map(({key, styleName}) => (
            <Text
              key={key}
              variant="overline"
              color="textMuted"
              maxFontSizeMultiplier={MAX_HEADING_SCALE}
              style={styles[styleName]}>
              {translate(`barrage.standings.${key}`)}
            </Text>
          ))}
        </View>
        {division.standings.map(standing => {
          const {profileId} = standing.player;
          return (
            <StandingRow
              key={profileId}
              standing={standing}
              isOwn={profileId === ownProfileId}
              onPress={() =>
                navigation.navigate('PlayerDetail', {groupId: season.groupId, profileId})
              }
            />
          );
        })}
        <View style={[styles.row, styles.legendRow]}>
          <Row isFlexible style={styles.legend}>
            {directions.map(direction => (
              <Row key={direction} gap="xs">
                <MovementArrow movement={direction} />
                <Text variant="caption" color="textMuted">
                  {translate(`barrage.movement.${tense}.${direction}`)}
                </Text>
              </Row>
            ))}
          </Row>
          <Button
            variant="link"
            size="small"
            icon={Info}
            label={translate('barrage.rules.open')}
            onPress={rulesSheet.open}
          />
        </View>
      </ListGroup>
      <RulesSheet season={season} controller={rulesSheet} />
    </>
  );
}
