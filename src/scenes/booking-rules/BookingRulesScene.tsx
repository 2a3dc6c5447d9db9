import {BOOKING_RULE_LIMITS, type BookingRules} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {CourtCard} from '@/components/CourtCard/CourtCard';
import {Header} from '@/components/Header/Header';
import {Column} from '@/components/Layout/Layout';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {FormScreen} from '@/components/Screen/FormScreen';
import {StepperRow} from '@/components/StepperRow/StepperRow';
import {SwitchRow} from '@/components/SwitchRow/SwitchRow';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {describeBookingLimits} from '@/i18n/reservationText';
import {DiscardSheet} from '../shared/DiscardSheet';
import {OfflineBanner} from '../shared/OfflineBanner';
import {useBookingRulesViewModel} from './useBookingRulesViewModel';

const DEFAULT_ADVANCE_DAYS = 14;
const DURATION_STEP_MINUTES = 30;

function RulesSummary({rules}: {rules: BookingRules}): ReactNode {
  const sentences = [
    translate('courts.rules.cutoffSummary', {count: rules.cancelCutoffHours}),
    rules.maxAdvanceDays === null
      ? translate('courts.rules.noWindowSummary')
      : translate('courts.rules.windowSummary', {count: rules.maxAdvanceDays}),
  ];
  return (
    <CourtCard>
      <Column gap="xs">
        <Text variant="overline" color="onCourtMuted">
          {translate('courts.rules.summaryTitle')}
        </Text>
        <Text variant="heading" color="onCourt">
          {describeBookingLimits(rules)}
        </Text>
        <Text color="onCourtMuted">{sentences.join('\n')}</Text>
      </Column>
    </CourtCard>
  );
}

export function BookingRulesScene(): ReactNode {
  const {rules, isOnline, exit, changeRules, submit, isSubmitting} = useBookingRulesViewModel();

  function renderStepper(rule: keyof BookingRules, step?: number): ReactNode {
    const value = rules[rule];
    return (
      value !== null && (
        <StepperRow
          {...BOOKING_RULE_LIMITS[rule]}
          title={translate(`courts.rules.${rule}.title`)}
          subtitle={translate(`courts.rules.${rule}.unit`)}
          value={value}
          step={step}
          onChange={nextValue => changeRules({[rule]: nextValue})}
        />
      )
    );
  }

  return (
    <FormScreen
      header={
        <>
          <Header isForm title={translate('courts.rules.title')} onBack={exit.requestClose} />
          <OfflineBanner message={translate('common.offlineForm')} />
        </>
      }
      footer={
        <Button
          label={translate('courts.rules.save')}
          isLoading={isSubmitting}
          isDisabled={!isOnline}
          onPress={submit}
        />
      }>
      <ListGroup>
        {renderStepper('maxBookingMinutes', DURATION_STEP_MINUTES)}
        {renderStepper('maxActiveBookings')}
        {renderStepper('cancelCutoffHours')}
      </ListGroup>
      <ListGroup>
        <SwitchRow
          title={translate('courts.rules.window')}
          subtitle={translate('courts.rules.windowHint')}
          isOn={rules.maxAdvanceDays !== null}
          onChange={isOn => changeRules({maxAdvanceDays: isOn ? DEFAULT_ADVANCE_DAYS : null})}
        />
        {renderStepper('maxAdvanceDays')}
      </ListGroup>
      <RulesSummary rules={rules} />
      <Text variant="caption" color="textMuted">
        {translate('courts.rules.hint')}
      </Text>
      <DiscardSheet exit={exit} />
    </FormScreen>
  );
}
