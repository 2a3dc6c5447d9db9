import type {MatchResult} from '@tramline/domain';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {translate} from '@/i18n';
import {useTheme} from '@/theme';
import {useToneColors} from '../CourtCard/useToneColors';
import {Text} from '../Text/Text';
import {styles} from './styles';

const WIN_COLORS = {foreground: 'onPrimary', background: 'primary'} as const;

export function ResultBadge({result}: {result: MatchResult}): ReactNode {
  const {colors} = useTheme();
  const lossColors = useToneColors('danger');
  const {foreground, background} = result === 'win' ? WIN_COLORS : lossColors;
  return (
    <View
      accessible
      aria-label={translate(`match.result.${result}`)}
      style={[styles.badge, {backgroundColor: colors[background]}]}>
      <Text variant="badge" color={foreground}>
        {translate(`match.resultLetter.${result}`)}
      </Text>
    </View>
  );
}
