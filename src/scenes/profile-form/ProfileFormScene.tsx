import {MAX_NAME_LENGTH, type Hand} from '@tramline/domain';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {Controller} from 'react-hook-form';
import {Button} from '@/components/Button/Button';
import {Field} from '@/components/Field/Field';
import {Header} from '@/components/Header/Header';
import {IconTile} from '@/components/IconTile/IconTile';
import {Column} from '@/components/Layout/Layout';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {FormScreen} from '@/components/Screen/FormScreen';
import {SegmentedControl} from '@/components/SegmentedControl/SegmentedControl';
import {Text} from '@/components/Text/Text';
import {TextField} from '@/components/TextField/TextField';
import {translate} from '@/i18n';
import {DiscardSheet} from '../shared/DiscardSheet';
import {OfflineBanner} from '../shared/OfflineBanner';
import {LevelPicker} from './LevelPicker';
import {PhotoField} from './photo/PhotoField';
import {styles} from './styles';
import {useProfileFormViewModel} from './useProfileFormViewModel';

const HANDS: Hand[] = ['left', 'right'];

function SetupHeader(): ReactNode {
  return (
    <Column style={styles.setupHeader}>
      <Text role="heading" variant="title">
        {translate('profile.setupTitle')}
      </Text>
      <Text color="textMuted">{translate('profile.setupSubtitle')}</Text>
    </Column>
  );
}

function LockedLevel({level}: {level: number}): ReactNode {
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={Lock} />}
        title={translate('profile.lockedLevel', {level: level.toFixed(1)})}
        subtitle={translate('errors.starting_level_locked')}
      />
    </ListGroup>
  );
}

export function ProfileFormScene(): ReactNode {
  const viewModel = useProfileFormViewModel();
  const {control, isSetup, isOnline, lockedLevel, exit, submit, isSubmitting, signOut} = viewModel;
  const handOptions = HANDS.map(value => ({value, label: translate(`profile.hands.${value}`)}));

  return (
    <FormScreen
      header={
        <>
          {isSetup ? (
            <SetupHeader />
          ) : (
            <Header isForm title={translate('profile.editTitle')} onBack={exit.requestClose} />
          )}
          <OfflineBanner message={translate('common.offlineForm')} />
        </>
      }
      footer={
        <Button
          label={translate(isSetup ? 'profile.saveAndContinue' : 'common.save')}
          isLoading={isSubmitting}
          isDisabled={!isOnline}
          onPress={submit}
        />
      }>
      <Column gap="lg">
        <PhotoField player={viewModel.previewPlayer} draft={viewModel.photoDraft} />
        <TextField
          control={control}
          name="displayName"
          label={translate('profile.name')}
          invalidMessage={translate('profile.nameInvalid')}
          autoCapitalize="words"
          autoComplete="name"
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
        />
        <Field label={translate('profile.hand')}>
          <Controller
            control={control}
            name="hand"
            render={({field}) => (
              <SegmentedControl
                label={translate('profile.hand')}
                options={handOptions}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Field>
        <Field label={translate('profile.startingLevel')}>
          {lockedLevel === null ? (
            <Controller
              control={control}
              name="startingLevel"
              render={({field}) => <LevelPicker level={field.value} onChange={field.onChange} />}
            />
          ) : (
            <LockedLevel level={lockedLevel} />
          )}
        </Field>
      </Column>
      {isSetup && (
        <Button variant="link" label={translate('profile.useAnotherAccount')} onPress={signOut} />
      )}
      <DiscardSheet exit={exit} />
    </FormScreen>
  );
}
