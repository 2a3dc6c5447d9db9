import {
  DIVISION_COUNT_RANGE,
  DIVISION_SIZE_RANGE,
  MAX_SEASON_NAME_LENGTH,
  MIN_DATE,
  MOVEMENT_COUNT_RANGE,
  RESULT_KINDS,
  SEASON_POINTS_RANGE,
} from '@tramline/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import moment from 'moment';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {DateSheet} from '@/components/DateSheet/DateSheet';
import {Field} from '@/components/Field/Field';
import {IconTile} from '@/components/IconTile/IconTile';
import {Column} from '@/components/Layout/Layout';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {FormScreen} from '@/components/Screen/FormScreen';
import {useSheet} from '@/components/Sheet/useSheet';
import {StepperRow} from '@/components/StepperRow/StepperRow';
import {TextField} from '@/components/TextField/TextField';
import {translate} from '@/i18n';
import {formatFullDate} from '@/i18n/dates';
import type {FormSettings} from './initialSettings';
import {StepHeading, type StepProps} from './StepHeading';

type NumberSetting = Exclude<keyof FormSettings, 'startsOn' | 'endsOn'>;

interface DateRowProps {
  title: string;
  value: string;
  minDate: string;
  onChange: (date: string) => void;
}

function DateRow(props: DateRowProps): ReactNode {
  const sheet = useSheet();
  return (
    <>
      <ListRow
        leading={<IconTile icon={Calendar} />}
        title={props.title}
        subtitle={formatFullDate(props.value)}
        onPress={sheet.open}
      />
      <DateSheet controller={sheet} {...props} />
    </>
  );
}

export function SettingsStep({viewModel, header}: StepProps): ReactNode {
  const {settings, changeSettings} = viewModel;
  const capacityHint = translate('seasonForm.capacity', {
    capacity: settings.divisionCount * settings.playersPerDivision,
    memberCount: viewModel.source.members.length,
  });

  function bindSetting(name: NumberSetting): {value: number; onChange: (value: number) => void} {
    return {value: settings[name], onChange: value => changeSettings({[name]: value})};
  }

  return (
    <FormScreen
      header={header}
      footer={
        <Button label={translate('seasonForm.toPlayers')} onPress={viewModel.submitSettings} />
      }>
      <StepHeading step="settings" />
      <Column gap="lg">
        <TextField
          control={viewModel.nameControl}
          name="name"
          label={translate('seasonForm.name')}
          placeholder={translate('seasonForm.nameExample', {
            year: moment.utc(settings.startsOn).year(),
          })}
          invalidMessage={translate('seasonForm.nameInvalid')}
          maxLength={MAX_SEASON_NAME_LENGTH}
          autoComplete="off"
          returnKeyType="done"
        />
        <ListGroup>
          <DateRow
            title={translate('seasonForm.startsOn')}
            value={settings.startsOn}
            minDate={MIN_DATE}
            onChange={viewModel.setStartsOn}
          />
          <DateRow
            title={translate('seasonForm.endsOn')}
            value={settings.endsOn}
            minDate={settings.startsOn}
            onChange={endsOn => changeSettings({endsOn})}
          />
        </ListGroup>
        <Field label={translate('seasonForm.size')} hint={capacityHint}>
          <ListGroup>
            <StepperRow
              title={translate('seasonForm.divisions')}
              {...DIVISION_COUNT_RANGE}
              {...bindSetting('divisionCount')}
            />
            <StepperRow
              title={translate('seasonForm.playersPerDivision')}
              subtitle={translate('seasonForm.atMost')}
              {...DIVISION_SIZE_RANGE}
              {...bindSetting('playersPerDivision')}
            />
          </ListGroup>
        </Field>
        <Field label={translate('barrage.rules.points')}>
          <ListGroup>
            {RESULT_KINDS.map(kind => (
              <StepperRow
                key={kind}
                title={translate(`barrage.rules.${kind}`)}
                {...SEASON_POINTS_RANGE}
                {...bindSetting(`${kind}Points`)}
              />
            ))}
          </ListGroup>
        </Field>
        {settings.divisionCount > 1 && (
          <Field
            label={translate('barrage.rules.movement')}
            hint={translate('seasonForm.movementHint')}>
            <ListGroup>
              <StepperRow
                title={translate('seasonForm.promotionCount')}
                {...MOVEMENT_COUNT_RANGE}
                {...bindSetting('promotionCount')}
              />
              <StepperRow
                title={translate('seasonForm.relegationCount')}
                {...MOVEMENT_COUNT_RANGE}
                {...bindSetting('relegationCount')}
              />
            </ListGroup>
          </Field>
        )}
      </Column>
    </FormScreen>
  );
}
