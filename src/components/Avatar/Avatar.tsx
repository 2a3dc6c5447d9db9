import {DELETED_PLAYER_NAME, getInitials, type Player} from '@tramline/domain';
import User from 'lucide-react-native/icons/user';
import type {ReactNode} from 'react';
import {Image, View} from 'react-native';
import {AVATAR_COLORS, getInitialsStyle, pickColor, useTheme} from '@/theme';
import {Icon} from '../Icon/Icon';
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
  const {profileId, displayName, photoKey} = player;
  const {colors} = useTheme();
  const backgroundColor = profileId ? pickColor(AVATAR_COLORS, profileId) : colors.control;
  const color = profileId ? 'onPrimary' : 'textMuted';
  const initials = displayName === DELETED_PLAYER_NAME ? '' : getInitials(displayName);
  return (
    <View aria-hidden style={[styles.avatar, {width: size, height: size, backgroundColor}]}>
      {initials ? (
        <Text allowFontScaling={false} color={color} style={getInitialsStyle(size)}>
          {initials}
        </Text>
      ) : (
        <Icon icon={User} color={color} size={size / 2} />
      )}
      {/* Without the key, a recycled list row would keep the previous player's image. */}
      {!!photoKey && <AvatarPhoto key={photoKey} photoKey={photoKey} />}
      {!!previewUri && <Image source={{uri: previewUri}} style={styles.photo} />}
    </View>
  );
}
