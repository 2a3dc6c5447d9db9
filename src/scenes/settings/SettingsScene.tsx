import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {Header} from '@/components/Header/Header';
import {Screen} from '@/components/Screen/Screen';
import {ScrollContent} from '@/components/Screen/ScrollContent';
import {useAppDispatch} from '@/data/hooks';
import {signOut} from '@/data/session/sessionThunks';
import {translate} from '@/i18n';
import {useAppNavigation} from '../routes';

export function SettingsScene(): ReactNode {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  return (
    <Screen>
      <Header title={translate('settings.title')} onBack={navigation.goBack} />
      <ScrollContent>
        <Button
          variant="secondary"
          label={translate('profile.editTitle')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <Button
          variant="secondary"
          label={translate('settings.signOut')}
          onPress={() => dispatch(signOut())}
        />
      </ScrollContent>
    </Screen>
  );
}
