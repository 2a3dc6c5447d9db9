import {countDecidedFixtures, listSeasonFixtures, type Season} from '@tramline/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {CourtCard} from '@/components/CourtCard/CourtCard';
import {Icon} from '@/components/Icon/Icon';
import {Column, Row} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import {Touchable} from '@/components/Touchable/Touchable';
import {translate} from '@/i18n';
import {describeSeason, formatDivision} from '@/i18n/seasonText';
import {useStyles} from './styles';

/** With more divisions, the bar of each has room for its number only. */
const MAX_NAMED_DIVISION_COUNT = 4;

export function ProgressCard({season, onPress}: {season: Season; onPress: () => void}): ReactNode {
  const styles = useStyles();
  const fixtures = listSeasonFixtures(season);

  return (
    <Touchable accessibilityHint={translate('barrage.manage.standings')} onPress={onPress}>
      <CourtCard>
        <Row>
          <Column isFlexible>
            <Text variant="overline" color="onCourtMuted">
              {translate('barrage.manage.currentSeason')}
            </Text>
            <Text variant="stat" color="onCourt" numberOfLines={2}>
              {season.name}
            </Text>
            <Text variant="caption" color="onCourtMuted">
              {describeSeason(season)}
            </Text>
          </Column>
          <Icon icon={ChevronRight} color="onCourtMuted" />
        </Row>
        <Row style={styles.total}>
          <Text variant="title" color="primary">
            {countDecidedFixtures(fixtures)}
          </Text>
          <Text color="onCourt" numberOfLines={2}>
            {translate('barrage.manage.fixturesPlayed', {count: fixtures.length})}
          </Text>
        </Row>
        <Row aria-hidden gap="xs">
          {season.divisions.map(division => (
            <Column key={division.rank} isFlexible gap="xs">
              <View style={styles.track}>
                <View
                  style={[
                    styles.fill,
                    {flex: countDecidedFixtures(division.fixtures) / division.fixtures.length},
                  ]}
                />
              </View>
              <Text variant="small" color="onCourtMuted" numberOfLines={1}>
                {season.divisionCount > MAX_NAMED_DIVISION_COUNT
                  ? division.rank
                  : formatDivision(division.rank)}
              </Text>
            </Column>
          ))}
        </Row>
      </CourtCard>
    </Touchable>
  );
}
