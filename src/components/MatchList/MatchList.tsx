import type {DisplayedMatch} from '@tramline/domain';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {formatMonth} from '@/i18n/dates';
import {MatchCard} from '../MatchCard/MatchCard';
import {PageFooter, type PageFooterProps} from '../PageFooter/PageFooter';
import {ListContent} from '../Screen/ListContent';
import {Text} from '../Text/Text';
import {styles} from './styles';

/** A string is a month header, `YYYY-MM`. */
type MatchListRow = DisplayedMatch | string;

interface MatchListProps {
  matches: DisplayedMatch[];
  ownProfileId: string;
  scrollResetKey?: string;
  emptyState: ReactElement;
  footer: PageFooterProps | null;
  onPressMatch: (matchId: string) => void;
  onEndReached: () => void;
  onRefresh: () => Promise<unknown>;
}

function insertMonthHeaders(matches: DisplayedMatch[]): MatchListRow[] {
  return matches.flatMap((match, index) => {
    const month = match.playedOn.slice(0, 'YYYY-MM'.length);
    return matches[index - 1]?.playedOn.startsWith(month) ? [match] : [month, match];
  });
}

export function MatchList({
  matches,
  ownProfileId,
  scrollResetKey,
  emptyState,
  footer,
  onPressMatch,
  onEndReached,
  onRefresh,
}: MatchListProps): ReactNode {
  const rows = useMemo(() => insertMonthHeaders(matches), [matches]);

  function renderRow({item}: {item: MatchListRow}): ReactElement {
    return typeof item === 'string' ? (
      <Text role="heading" variant="overline" color="textMuted" style={styles.month}>
        {formatMonth(item)}
      </Text>
    ) : (
      <View style={styles.match}>
        <MatchCard match={item} ownProfileId={ownProfileId} onPress={onPressMatch} />
      </View>
    );
  }

  return (
    <ListContent
      scrollResetKey={scrollResetKey}
      testID="match-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      getItemType={row => typeof row}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer && <PageFooter {...footer} />}
      onEndReached={onEndReached}
      onRefresh={onRefresh}
    />
  );
}
