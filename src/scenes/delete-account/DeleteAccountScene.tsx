import {DELETED_PLAYER_NAME} from '@tramline/domain';
import List from 'lucide-react-native/icons/list';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {Header} from '@/components/Header/Header';
import {IconTile} from '@/components/IconTile/IconTile';
import {Column} from '@/components/Layout/Layout';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {FormScreen} from '@/components/Screen/FormScreen';
import {ConfirmSheet} from '@/components/Sheet/ConfirmSheet';
import {TextField} from '@/components/TextField/TextField';
import {translate} from '@/i18n';
import {PASSWORD_INPUT_PROPS} from '../auth/inputProps';
import {UnsyncedMatchesBanner} from '../settings/UnsyncedMatchesBanner';
import {OfflineBanner} from '../shared/OfflineBanner';
import {useDeleteAccountViewModel} from './useDeleteAccountViewModel';

const CONSEQUENCES = [
  {name: 'erased', icon: Trash, tone: 'danger'},
  {name: 'groups', icon: Users, tone: 'warning'},
  {name: 'scores', icon: List, tone: 'neutral'},
] as const;

export function DeleteAccountScene(): ReactNode {
  const viewModel = useDeleteAccountViewModel();
  return (
    <FormScreen
      header={
        <>
          <Header isForm title={translate('settings.deletion.title')} onBack={viewModel.goBack} />
          <OfflineBanner message={translate('common.offlineForm')} />
        </>
      }
      footer={
        <Button
          variant="danger"
          label={translate('settings.deletion.action')}
          isLoading={viewModel.isSubmitting}
          isDisabled={!viewModel.isOnline}
          onPress={viewModel.requestConfirmation}
        />
      }>
      <Column gap="lg">
        <ListGroup>
          {CONSEQUENCES.map(({name, icon, tone}) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} tone={tone} />}
              title={translate(`settings.deletion.${name}.title`)}
              subtitle={translate(`settings.deletion.${name}.description`, {
                name: DELETED_PLAYER_NAME,
              })}
            />
          ))}
        </ListGroup>
        <UnsyncedMatchesBanner messageKey="settings.deletion.unsynced" />
        <TextField
          control={viewModel.control}
          name="password"
          label={translate('auth.password')}
          hint={translate('settings.deletion.passwordHint')}
          invalidMessage={translate('auth.passwordMissing')}
          {...PASSWORD_INPUT_PROPS}
          autoComplete="current-password"
          onSubmitEditing={() => viewModel.requestConfirmation()}
        />
      </Column>
      <ConfirmSheet
        controller={viewModel.confirmSheet}
        title={translate('settings.deletion.confirmTitle')}
        message={translate('settings.deletion.confirmMessage')}
        confirmLabel={translate('settings.deletion.confirm')}
        cancelLabel={translate('settings.deletion.cancel')}
        onConfirm={viewModel.submit}
      />
    </FormScreen>
  );
}
