import type {LucideIcon} from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import List from 'lucide-react-native/icons/list';
import Users from 'lucide-react-native/icons/users';
import type {TranslationKey} from '@/i18n';
import type {TabName, TabRootRoutes} from '@/scenes/routes';

interface Tab {
  rootRoute: keyof TabRootRoutes;
  icon: LucideIcon;
  labelKey: TranslationKey;
}

export const TABS: Record<TabName, Tab> = {
  HomeTab: {rootRoute: 'Home', icon: House, labelKey: 'tabs.home'},
  MatchesTab: {rootRoute: 'MatchHistory', icon: List, labelKey: 'tabs.matches'},
  StatisticsTab: {rootRoute: 'Statistics', icon: ChartLine, labelKey: 'tabs.statistics'},
  GroupsTab: {rootRoute: 'Groups', icon: Users, labelKey: 'tabs.groups'},
};
