import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/Icon/Icon';
import {Row} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import {Touchable} from '@/components/Touchable/Touchable';
import type {Preferences} from '@/data/preferencesSlice';
import {translate} from '@/i18n';
import {THEMES, type ThemeName} from '@/theme';
import {useStyles} from './styles';

const THEME_PREFERENCES: Preferences['theme'][] = ['system', 'light', 'dark'];

interface ThemePickerProps {
  value: Preferences['theme'];
  onChange: (value: Preferences['theme']) => void;
}

/** A miniature screen in the colours of `themeName`, whichever theme is active. */
function ThemeThumbnail({themeName}: {themeName: ThemeName}): ReactNode {
  const styles = useStyles();
  const {colors} = THEMES[themeName];
  return (
    <View style={[styles.thumbnail, {backgroundColor: colors.background}]}>
      <View style={[styles.thumbnailTitle, {backgroundColor: colors.text}]} />
      <View style={styles.thumbnailCard}>
        <View style={styles.thumbnailBall} />
      </View>
      <View style={[styles.thumbnailRow, {backgroundColor: colors.border}]} />
    </View>
  );
}

export function ThemePicker({value, onChange}: ThemePickerProps): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={translate('settings.theme')} style={styles.picker}>
      {THEME_PREFERENCES.map(preference => {
        const isSelected = preference === value;
        const color = isSelected ? 'primaryText' : 'textMuted';
        return (
          <Touchable
            key={preference}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(preference)}
            style={styles.option}>
            <View style={[styles.outline, isSelected && styles.selectedOutline]}>
              <View style={styles.frame}>
                {preference !== 'dark' && <ThemeThumbnail themeName="light" />}
                {preference !== 'light' && <ThemeThumbnail themeName="dark" />}
              </View>
            </View>
            <Row gap="xs" style={styles.label}>
              <Icon icon={isSelected ? CircleCheck : Circle} color={color} size={16} />
              <Text variant="label" color={color} numberOfLines={1}>
                {translate(`settings.themes.${preference}`)}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}
