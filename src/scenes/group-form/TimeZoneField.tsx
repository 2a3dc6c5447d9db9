import type {ReactNode} from 'react';
import {Controller} from 'react-hook-form';
import {getTimeZone} from 'react-native-localize';
import {Field} from '@/components/Field/Field';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {TextField} from '@/components/TextField/TextField';
import {translate} from '@/i18n';
import {formatTimeZone} from '@/i18n/groupText';
import {TimeZoneRow} from './TimeZoneRow';
import type {GroupFormViewModel} from './useGroupFormViewModel';

export function TimeZoneField({viewModel}: {viewModel: GroupFormViewModel}): ReactNode {
  const {control, isTimeZoneRejected} = viewModel;
  const phoneTimeZone = getTimeZone();
  const label = translate('groups.timeZone');
  if (isTimeZoneRejected) {
    return (
      <TextField
        autoFocus
        control={control}
        name="timeZone"
        label={label}
        invalidMessage={translate('groupAdmin.form.timeZoneInvalid')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    );
  }
  return (
    <Controller
      control={control}
      name="timeZone"
      render={({field}) => (
        <Field label={label}>
          <ListGroup>
            <TimeZoneRow timeZone={field.value} />
            {field.value !== phoneTimeZone && (
              <ListRow
                title={translate('groupAdmin.form.usePhoneTimeZone')}
                titleColor="primaryText"
                subtitle={formatTimeZone(phoneTimeZone)}
                onPress={() => field.onChange(phoneTimeZone)}
              />
            )}
          </ListGroup>
        </Field>
      )}
    />
  );
}
