import {getInitials, type GroupSummary} from '@tramline/domain';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {getInitialsStyle, GROUP_COLORS, pickColor} from '@/theme';
import {Text} from '../Text/Text';
import {styles} from './styles';
import {GROUP_AVATAR_SIZE} from './styles';

export function GroupAvatar({group}: {group: GroupSummary}): ReactNode {
  return (
    <View aria-hidden style={[styles.avatar, {backgroundColor: pickColor(GROUP_COLORS, group.id)}]}>
      <Text allowFontScaling={false} color="onCourt" style={getInitialsStyle(GROUP_AVATAR_SIZE)}>
        {getInitials(group.name)}
      </Text>
    </View>
  );
}
