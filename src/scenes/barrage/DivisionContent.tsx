import {listPlayerFixtures, type Division, type Fixture, type Season} from '@tramline/domain';
import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {Card} from '@/components/Card/Card';
import {Column} from '@/components/Layout/Layout';
import {ListGroupItem} from '@/components/ListGroup/ListGroupItem';
import {ListContent} from '@/components/Screen/ListContent';
import {SectionHeader} from '@/components/SectionHeader/SectionHeader';
import {SegmentedControl} from '@/components/SegmentedControl/SegmentedControl';
import {Text} from '@/components/Text/Text';
import {useProfile} from '@/data/hooks';
import {translate} from '@/i18n';
import {FixtureRow} from './fixtures/FixtureRow';
import {FixtureSheet} from './fixtures/FixtureSheet';
import {OwnFixtures} from './fixtures/OwnFixtures';
import {useFixtureActions} from './fixtures/useFixtureActions';
import {MovementList} from './standings/MovementList';
import {StandingsTable} from './standings/StandingsTable';
import {WinnerCard} from './standings/WinnerCard';
import {styles} from './styles';

const FIXTURE_FILTERS = ['all', 'open', 'played'] as const;

type FixtureFilter = (typeof FIXTURE_FILTERS)[number];

interface DivisionContentProps extends PropsWithChildren {
  season: Season;
  division: Division;
  onRefresh: () => Promise<unknown>;
}

function satisfiesFilter({status}: Fixture, filter: FixtureFilter): boolean {
  return filter === 'all' || filter === (status === 'open' ? 'open' : 'played');
}

/** A division's standings and fixtures, the user's own first. Its children go above the standings. */
export function DivisionContent({
  season,
  division,
  onRefresh,
  children,
}: DivisionContentProps): ReactNode {
  const profileId = useProfile().id;
  const fixtureActions = useFixtureActions(season);
  const [filter, setFilter] = useState<FixtureFilter>('all');

  const isClosed = season.status === 'closed';
  const ownFixtures = listPlayerFixtures(division, profileId);
  const otherFixtures = division.fixtures.filter(
    fixture => !ownFixtures.includes(fixture) && satisfiesFilter(fixture, filter),
  );
  const fixturesTitle = translate(
    ownFixtures.length > 0 ? 'barrage.fixtures.others' : 'barrage.fixtures.all',
  );
  const filterOptions = FIXTURE_FILTERS.map(value => ({
    value,
    label: translate(
      isClosed && value === 'open'
        ? 'barrage.fixtures.notPlayed'
        : `barrage.fixtures.filter.${value}`,
    ),
  }));

  const header = (
    <Column gap="md" style={styles.listHeader}>
      {isClosed && <WinnerCard division={division} profileId={profileId} />}
      {children}
      <StandingsTable season={season} division={division} />
      {isClosed && season.divisionCount > 1 && (
        <MovementList
          title={translate('barrage.whoMoved')}
          season={season}
          onlyRank={division.rank}
        />
      )}
      {ownFixtures.length > 0 && (
        <OwnFixtures season={season} fixtures={ownFixtures} actions={fixtureActions} />
      )}
      <SectionHeader title={fixturesTitle} />
      <SegmentedControl
        label={fixturesTitle}
        options={filterOptions}
        value={filter}
        onChange={setFilter}
      />
      {filter !== 'all' && otherFixtures.length === 0 && (
        <Card>
          <Text color="textMuted" isCentered>
            {translate(`barrage.fixtures.none.${filter}`)}
          </Text>
        </Card>
      )}
    </Column>
  );

  return (
    <>
      <ListContent
        data={otherFixtures}
        keyExtractor={fixture => fixture.id}
        ListHeaderComponent={header}
        onRefresh={onRefresh}
        renderItem={({item: fixture, index}) => (
          <ListGroupItem index={index} itemCount={otherFixtures.length}>
            <FixtureRow
              season={season}
              fixture={fixture}
              onPress={fixtureActions.getPressHandler(fixture)}
            />
          </ListGroupItem>
        )}
      />
      <FixtureSheet season={season} actions={fixtureActions} />
    </>
  );
}
