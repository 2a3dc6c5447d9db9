import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {Column, Row} from '@/components/Layout/Layout';
import {ScreenToolbar} from '@/components/Screen/Screen';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {useStyles} from './styles';
import {STEPS, type SeasonFormViewModel} from './useSeasonFormViewModel';

type StepNameProps = Pick<SeasonFormViewModel, 'step'>;

export interface StepProps {
  viewModel: SeasonFormViewModel;
  header: ReactNode;
}

export function StepIndicator({step}: StepNameProps): ReactNode {
  const styles = useStyles();
  return (
    <ScreenToolbar>
      <Row aria-hidden gap="xs">
        {STEPS.map((name, index) => (
          <View
            key={name}
            style={[styles.segment, index <= STEPS.indexOf(step) && styles.reachedSegment]}
          />
        ))}
      </Row>
    </ScreenToolbar>
  );
}

/** Its children are the step's actions. */
export function StepHeading({step, children}: PropsWithChildren<StepNameProps>): ReactNode {
  return (
    <Row>
      <Column isFlexible>
        <Text variant="overline" color="textMuted">
          {translate('seasonForm.stepCount', {
            step: STEPS.indexOf(step) + 1,
            stepCount: STEPS.length,
          })}
        </Text>
        <Text role="heading" variant="title" numberOfLines={1} allowFontScaling={false}>
          {translate(`seasonForm.steps.${step}`)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
