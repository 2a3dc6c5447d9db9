import {
  MAX_COURT_NAME_LENGTH,
  SLOT_LENGTHS_MINUTES,
  SURFACES,
  type CourtInput,
} from '@tramline/domain';
import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {Button} from '@/components/Button/Button';
import {Field} from '@/components/Field/Field';
import {Header} from '@/components/Header/Header';
import {Column} from '@/components/Layout/Layout';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import type {Option} from '@/components/OptionList/OptionList';
import {FormScreen} from '@/components/Screen/FormScreen';
import {SegmentedControl} from '@/components/SegmentedControl/SegmentedControl';
import {TextField} from '@/components/TextField/TextField';
import {translate} from '@/i18n';
import {formatDuration} from '@/i18n/reservationText';
import {TimeChip} from '../courts/TimeChip';
import {DiscardSheet} from '../shared/DiscardSheet';
import {OfflineBanner} from '../shared/OfflineBanner';
import {useCourtFormViewModel} from './useCourtFormViewModel';

interface OptionFieldProps {
  control: Control<CourtInput>;
  name: 'surface' | 'slotMinutes';
  label: string;
  options: Option<string | number>[];
}

function OptionField({control, name, label, options}: OptionFieldProps): ReactNode {
  const {field} = useController({control, name});
  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function CourtFormScene(): ReactNode {
  const {control, isEdit, isOnline, hoursError, exit, submit, isSubmitting} =
    useCourtFormViewModel();

  return (
    <FormScreen
      header={
        <>
          <Header
            isForm
            title={translate(isEdit ? 'courts.editCourt' : 'courts.newCourt')}
            onBack={exit.requestClose}
          />
          <OfflineBanner message={translate('common.offlineForm')} />
        </>
      }
      footer={
        <Button
          label={translate('courts.saveCourt')}
          isLoading={isSubmitting}
          isDisabled={!isOnline}
          onPress={submit}
        />
      }>
      <Column gap="lg">
        <TextField
          control={control}
          name="name"
          label={translate('courts.name')}
          placeholder={translate('courts.namePlaceholder')}
          invalidMessage={translate('courts.nameInvalid')}
          autoCapitalize="words"
          autoComplete="off"
          maxLength={MAX_COURT_NAME_LENGTH}
          returnKeyType="done"
        />
        <OptionField
          control={control}
          name="surface"
          label={translate('courts.surface')}
          options={SURFACES.map(value => ({value, label: translate(`courts.surfaces.${value}`)}))}
        />
        <Field
          label={translate('courts.openingHours')}
          hint={translate(isEdit ? 'courts.editHoursHint' : 'courts.groupTimeHint')}
          error={hoursError}>
          <ListGroup>
            <ListRow
              title={translate('courts.opens')}
              trailing={
                <TimeChip control={control} name="openingTime" label={translate('courts.opens')} />
              }
            />
            <ListRow
              title={translate('courts.closes')}
              trailing={
                <TimeChip
                  isEndTime
                  control={control}
                  name="closingTime"
                  label={translate('courts.closes')}
                />
              }
            />
          </ListGroup>
        </Field>
        <OptionField
          control={control}
          name="slotMinutes"
          label={translate('courts.slotLength')}
          options={SLOT_LENGTHS_MINUTES.map(value => ({value, label: formatDuration(value)}))}
        />
      </Column>
      <DiscardSheet exit={exit} />
    </FormScreen>
  );
}
