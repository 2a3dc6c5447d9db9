import {parseStreak, type Totals} from '@tramline/domain';
import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {translate} from '@/i18n';
import {formatRate, formatStreak} from '@/i18n/numbers';
import {MAX_FONT_SCALE} from '@/theme';
import {StatTile} from './StatTile';
import {styles} from './styles';

const MIN_PAIR_WIDTH = 166;
const STREAK_COLORS = {win: 'primaryText', loss: 'danger'} as const;

/** Four tiles in one row, or in two on a narrow phone and with large text. */
export function TotalsTiles({
  totals: {winRate, wins, losses, streak},
}: {
  totals: Totals;
}): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const pairStyle = [styles.pair, {flexBasis: MIN_PAIR_WIDTH * fontScale}];
  return (
    <View style={styles.tiles}>
      <View style={pairStyle}>
        <StatTile label={translate('statistics.winRate')} value={formatRate(winRate)} />
        <StatTile label={translate('statistics.wins')} value={String(wins)} />
      </View>
      <View style={pairStyle}>
        <StatTile label={translate('statistics.losses')} value={String(losses)} />
        <StatTile
          label={translate('statistics.streak')}
          value={formatStreak(streak)}
          valueColor={streak ? STREAK_COLORS[parseStreak(streak).result] : 'text'}
        />
      </View>
    </View>
  );
}
