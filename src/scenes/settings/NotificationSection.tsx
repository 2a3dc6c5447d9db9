import {NOTIFICATION_CATEGORIES, type NotificationCategory} from '@tramline/domain';
import type {LucideIcon} from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import List from 'lucide-react-native/icons/list';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {RetryCard} from '@/components/RetryCard/RetryCard';
import {SectionHeader} from '@/components/SectionHeader/SectionHeader';
import {ListSkeleton} from '@/components/Skeleton/Skeleton';
import {SwitchRow} from '@/components/SwitchRow/SwitchRow';
import {Text} from '@/components/Text/Text';
import {
  useGetNotificationSettingsQuery,
  useUpdateNotificationSettingsMutation,
} from '@/data/endpoints/notifications';
import {useIsOnline} from '@/data/hooks';
import {translate} from '@/i18n';
import {useQueryState} from '../shared/useQueryState';
import {useSubmit} from '../shared/useSubmit';

const CATEGORY_ICONS: Record<NotificationCategory, LucideIcon> = {
  matches: List,
  groups: Users,
  barrage: Trophy,
  reservations: Calendar,
};

interface CategorySwitchProps {
  category: NotificationCategory;
  isOn: boolean;
}

function CategorySwitch({category, isOn}: CategorySwitchProps): ReactNode {
  const isOnline = useIsOnline();
  const [updateSettings] = useUpdateNotificationSettingsMutation();
  const {submit} = useSubmit((value: boolean) => updateSettings({[category]: value}).unwrap());
  return (
    <SwitchRow
      leading={<IconTile icon={CATEGORY_ICONS[category]} />}
      title={translate(`settings.notifications.${category}.title`)}
      subtitle={translate(`settings.notifications.${category}.description`)}
      isOn={isOn}
      isDisabled={!isOnline}
      onChange={submit}
    />
  );
}

export function NotificationSection(): ReactNode {
  const {data: settings, error, refresh} = useQueryState(useGetNotificationSettingsQuery());
  return (
    <>
      <SectionHeader title={translate('settings.notifications.title')} />
      {!settings && !error && <ListSkeleton rowCount={NOTIFICATION_CATEGORIES.length} />}
      {!settings && error && <RetryCard error={error} onRetry={refresh} />}
      {settings && (
        <>
          <ListGroup>
            {NOTIFICATION_CATEGORIES.map(category => (
              <CategorySwitch key={category} category={category} isOn={settings[category]} />
            ))}
          </ListGroup>
          <Text variant="caption" color="textMuted">
            {translate('settings.notifications.hint')}
          </Text>
        </>
      )}
    </>
  );
}
