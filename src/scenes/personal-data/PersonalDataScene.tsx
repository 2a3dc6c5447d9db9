import KeyRound from 'lucide-react-native/icons/key-round';
import List from 'lucide-react-native/icons/list';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {Header} from '@/components/Header/Header';
import {IconTile} from '@/components/IconTile/IconTile';
import {IntroCard} from '@/components/IntroCard/IntroCard';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {Screen} from '@/components/Screen/Screen';
import {ScrollContent} from '@/components/Screen/ScrollContent';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {useAppNavigation} from '../routes';

const DATA_CATEGORIES = [
  {name: 'account', icon: KeyRound},
  {name: 'profile', icon: User},
  {name: 'matches', icon: List},
  {name: 'groups', icon: Users},
  {name: 'devices', icon: Smartphone},
] as const;

export function PersonalDataScene(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <Header title={translate('settings.data.title')} onBack={navigation.goBack} />
      <ScrollContent>
        <IntroCard
          icon={ShieldCheck}
          title={translate('settings.data.heading')}
          message={translate('settings.data.message')}
        />
        <ListGroup>
          {DATA_CATEGORIES.map(({name, icon}) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} />}
              title={translate(`settings.data.${name}.title`)}
              subtitle={translate(`settings.data.${name}.description`)}
            />
          ))}
        </ListGroup>
        <Text variant="caption" color="textMuted" isCentered>
          {translate('settings.data.retention')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
