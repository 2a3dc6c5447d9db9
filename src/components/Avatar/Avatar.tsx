import {getInitials, type Player} from '@tramline/domain';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AVATAR_COLORS, getInitialsStyle, pickColor, useTheme} from '@/theme';
import {Text} from '../Text/Text';
import {styles} from './styles';

interface AvatarProps {
  player: Pick<Player, 'profileId' | 'displayName' | 'photoKey'>;
  size?: number;
}

export function Avatar({player, size = 38}: AvatarProps): ReactNode {
  const {colors} = useTheme();
  const backgroundColor = player.profileId
    ? pickColor(AVATAR_COLORS, player.profileId)
    : colors.control;
  return (
    <View aria-hidden style={[styles.avatar, {width: size, height: size, backgroundColor}]}>
      <Text
        allowFontScaling={false}
        color={player.profileId ? 'onPrimary' : 'textMuted'}
        style={getInitialsStyle(size)}>
        {getInitials(player.displayName)}
      </Text>
    </View>
  );
}
