import {getInitials, type Player} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Image, View} from 'react-native';
import {AVATAR_COLORS, getInitialsStyle, pickColor, useTheme} from '@/theme';
import {Text} from '../Text/Text';
import {AvatarPhoto} from './AvatarPhoto';
import {styles} from './styles';

interface AvatarProps {
  player: Pick<Player, 'profileId' | 'displayName' | 'photoKey'>;
  size?: number;
  /** A photo on the phone that has not been uploaded yet. */
  previewUri?: string;
}

/** The initials lie under the photo, so they show while it loads and if it fails to. */
export function Avatar({player, size = 38, previewUri}: AvatarProps): ReactNode {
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
      {/* Without the key, a recycled list row would keep the previous player's image. */}
      {!!player.photoKey && <AvatarPhoto key={player.photoKey} photoKey={player.photoKey} />}
      {!!previewUri && <Image source={{uri: previewUri}} style={styles.photo} />}
    </View>
  );
}
