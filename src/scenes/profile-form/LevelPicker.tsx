import {MAX_LEVEL, MIN_LEVEL} from '@tramline/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {Card} from '@/components/Card/Card';
import {IconButton} from '@/components/IconButton/IconButton';
import {Column, Row} from '@/components/Layout/Layout';
import {ProgressBar} from '@/components/ProgressBar/ProgressBar';
import {Text} from '@/components/Text/Text';
import {Touchable} from '@/components/Touchable/Touchable';
import {translate} from '@/i18n';
import {styles} from './styles';

const WHOLE_LEVELS = [1, 2, 3, 4, 5, 6, 7];
/** One band for each of `WHOLE_LEVELS`. */
const LEVEL_BANDS = [
  'beginner',
  'improver',
  'intermediate',
  'advanced',
  'expert',
  'elite',
  'elite',
] as const;

interface LevelPickerProps {
  level: number;
  onChange: (level: number) => void;
}

export function LevelPicker({level, onChange}: LevelPickerProps): ReactNode {
  const band = LEVEL_BANDS[Math.floor(level) - MIN_LEVEL]!;
  const addTenths = (tenthCount: number): void =>
    onChange((Math.round(level * 10) + tenthCount) / 10);

  return (
    <Card>
      <Row style={styles.spread}>
        <IconButton
          icon={Minus}
          label={translate('profile.lowerLevel')}
          isDisabled={level <= MIN_LEVEL}
          onPress={() => addTenths(-1)}
        />
        <Text variant="display" aria-live="polite">
          {level.toFixed(1)}
        </Text>
        <IconButton
          icon={Plus}
          label={translate('profile.raiseLevel')}
          isDisabled={level >= MAX_LEVEL}
          onPress={() => addTenths(1)}
        />
      </Row>
      <Column>
        <Column style={styles.levelTrack}>
          <ProgressBar fraction={(level - MIN_LEVEL) / (MAX_LEVEL - MIN_LEVEL)} />
        </Column>
        <Row style={styles.levelMarks}>
          {WHOLE_LEVELS.map(wholeLevel => (
            <Touchable
              key={wholeLevel}
              aria-label={translate('profile.setLevel', {level: wholeLevel.toFixed(1)})}
              hitSlop={4}
              onPress={() => onChange(wholeLevel)}
              style={styles.levelMark}>
              <Text variant="caption" color="textMuted">
                {wholeLevel.toFixed(1)}
              </Text>
            </Touchable>
          ))}
        </Row>
        <Text variant="bodyStrong" isCentered>
          {translate(`profile.bands.${band}.name`)}
        </Text>
        <Text variant="caption" color="textMuted" isCentered>
          {translate(`profile.bands.${band}.description`)}
        </Text>
      </Column>
    </Card>
  );
}
