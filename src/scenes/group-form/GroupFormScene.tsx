import {MAX_GROUP_TEXT_LENGTH, VISIBILITIES} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Controller} from 'react-hook-form';
import {Button} from '@/components/Button/Button';
import {Field} from '@/components/Field/Field';
import {Header} from '@/components/Header/Header';
import {Column} from '@/components/Layout/Layout';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {OptionList} from '@/components/OptionList/OptionList';
import {FormScreen} from '@/components/Screen/FormScreen';
import {SwitchRow} from '@/components/SwitchRow/SwitchRow';
import {TextField} from '@/components/TextField/TextField';
import {translate} from '@/i18n';
import {describeConfirmationRule} from '@/i18n/groupText';
import {DiscardSheet} from '../shared/DiscardSheet';
import {OfflineBanner} from '../shared/OfflineBanner';
import {TimeZoneField} from './TimeZoneField';
import {useGroupFormViewModel} from './useGroupFormViewModel';

export function GroupFormScene(): ReactNode {
  const viewModel = useGroupFormViewModel();
  const {control, isNew, exit} = viewModel;
  const visibilityOptions = VISIBILITIES.map(value => ({
    value,
    label: translate(`groups.visibility.${value}.label`),
    description: translate(`groups.visibility.${value}.description`),
  }));

  return (
    <FormScreen
      header={
        <>
          <Header
            isForm
            title={translate(`groupAdmin.form.${isNew ? 'createTitle' : 'editTitle'}`)}
            onBack={exit.requestClose}
          />
          <OfflineBanner message={translate('common.offlineForm')} />
        </>
      }
      footer={
        <Button
          label={translate(isNew ? 'groups.create' : 'common.save')}
          isLoading={viewModel.isSubmitting}
          isDisabled={!viewModel.isOnline}
          onPress={viewModel.submit}
        />
      }>
      <Column gap="lg">
        <TextField
          control={control}
          name="name"
          label={translate('groupAdmin.form.name')}
          invalidMessage={translate('groupAdmin.form.nameInvalid')}
          autoCapitalize="words"
          autoComplete="off"
          maxLength={MAX_GROUP_TEXT_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={viewModel.focusCity}
        />
        <TextField
          control={control}
          name="city"
          label={translate('groupAdmin.form.city')}
          invalidMessage={translate('groupAdmin.form.cityInvalid')}
          autoCapitalize="words"
          autoComplete="postal-address-locality"
          textContentType="addressCity"
          maxLength={MAX_GROUP_TEXT_LENGTH}
          returnKeyType="done"
        />
        <Field label={translate('groupAdmin.form.visibility')}>
          <Controller
            control={control}
            name="visibility"
            render={({field}) => (
              <OptionList
                label={translate('groupAdmin.form.visibility')}
                options={visibilityOptions}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Field>
        <Field label={translate('groupAdmin.form.results')}>
          <Controller
            control={control}
            name="requireConfirmation"
            render={({field}) => (
              <ListGroup>
                <SwitchRow
                  title={translate('groups.confirmation.required.label')}
                  subtitle={describeConfirmationRule(field.value).description}
                  isOn={field.value}
                  onChange={field.onChange}
                />
              </ListGroup>
            )}
          />
        </Field>
        <TimeZoneField viewModel={viewModel} />
      </Column>
      <DiscardSheet exit={exit} />
    </FormScreen>
  );
}
