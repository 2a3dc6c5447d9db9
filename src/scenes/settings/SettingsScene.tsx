import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {Header} from '@/components/Header/Header';
import {IconTile} from '@/components/IconTile/IconTile';
import {Row} from '@/components/Layout/Layout';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {Logo} from '@/components/Logo/Logo';
import {Screen} from '@/components/Screen/Screen';
import {ScrollContent} from '@/components/Screen/ScrollContent';
import {SectionHeader} from '@/components/SectionHeader/SectionHeader';
import {ConfirmSheet} from '@/components/Sheet/ConfirmSheet';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {version} from '../../../app.json';
import {OfflineBanner} from '../shared/OfflineBanner';
import {AppearanceSection} from './AppearanceSection';
import {NotificationSection} from './NotificationSection';
import {ProfileCard} from './ProfileCard';
import {styles} from './styles';
import {UnsyncedMatchesBanner} from './UnsyncedMatchesBanner';
import {useSettingsViewModel} from './useSettingsViewModel';

export function SettingsScene(): ReactNode {
  const viewModel = useSettingsViewModel();
  return (
    <Screen>
      <Header title={translate('settings.title')} onBack={viewModel.goBack} />
      <OfflineBanner message={translate('settings.offline')} />
      <ScrollContent>
        <ProfileCard onEdit={viewModel.openEditProfile} />
        <AppearanceSection viewModel={viewModel} />
        <NotificationSection />
        <SectionHeader title={translate('settings.account')} />
        <ListGroup>
          <ListRow
            leading={<IconTile icon={ShieldCheck} />}
            title={translate('settings.data.title')}
            subtitle={translate('settings.data.subtitle')}
            onPress={viewModel.openPersonalData}
          />
          <ListRow
            leading={<IconTile icon={LogOut} />}
            title={translate('settings.signOut')}
            onPress={viewModel.signOutSheet.open}
          />
          <ListRow
            leading={<IconTile icon={Trash} tone="danger" />}
            title={translate('settings.deletion.action')}
            titleColor="danger"
            onPress={viewModel.openDeleteAccount}
          />
        </ListGroup>
        <Row style={styles.about}>
          <Logo size={22} />
          <Text variant="caption" color="textMuted">
            {translate('settings.version', {version})}
          </Text>
        </Row>
      </ScrollContent>
      <ConfirmSheet
        controller={viewModel.signOutSheet}
        title={translate('settings.signOutTitle')}
        message={translate('settings.signOutMessage')}
        confirmLabel={translate('settings.confirmSignOut')}
        onConfirm={viewModel.confirmSignOut}>
        <UnsyncedMatchesBanner messageKey="settings.signOutUnsynced" />
      </ConfirmSheet>
    </Screen>
  );
}
