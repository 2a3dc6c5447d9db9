import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/Icon/Icon';
import {Text} from '@/components/Text/Text';
import {Touchable} from '@/components/Touchable/Touchable';
import {translate} from '@/i18n';
import type {TabName} from '@/scenes/routes';
import {useStyles} from './styles';
import {TABS} from './tabs';

/** Five labels share the bar's width, which leaves little room for larger text. */
const MAX_LABEL_SCALE = 1.1;

export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactNode {
  const styles = useStyles();

  const tabs = state.routes.map((route, index) => {
    const {icon, labelKey} = TABS[route.name as TabName];
    const isSelected = index === state.index;
    const color = isSelected ? 'primaryText' : 'textMuted';

    function handlePress(): void {
      // A selected tab's stack listens to this event and returns to its first screen.
      navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
      if (!isSelected) {
        navigation.navigate(route.name);
      }
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        onPress={handlePress}
        style={styles.tab}>
        <Icon icon={icon} color={color} size={24} />
        <Text
          variant="small"
          color={color}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          numberOfLines={1}>
          {translate(labelKey)}
        </Text>
      </Touchable>
    );
  });

  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {tabs.slice(0, 2)}
      <Touchable
        aria-label={translate('tabs.addMatch')}
        onPress={() => navigation.navigate('MatchForm', {})}
        style={styles.addButton}>
        <Icon icon={Plus} color="onPrimary" size={18} />
        <Text variant="button" color="onPrimary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {translate('tabs.match')}
        </Text>
      </Touchable>
      {tabs.slice(2)}
    </View>
  );
}
