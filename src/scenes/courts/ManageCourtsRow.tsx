import type {Group} from '@tramline/domain';
import Columns3 from 'lucide-react-native/icons/columns-3';
import type {ReactNode} from 'react';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListRow} from '@/components/ListRow/ListRow';
import {useGetCourtsQuery} from '@/data/endpoints/courts';
import {translate} from '@/i18n';
import {useAppNavigation} from '../routes';

export function ManageCourtsRow({group}: {group: Group}): ReactNode {
  const navigation = useAppNavigation();
  const count = useGetCourtsQuery(group.id).data?.items.filter(court => court.active).length;
  return (
    <ListRow
      leading={<IconTile icon={Columns3} />}
      title={translate('courts.title')}
      subtitle={count ? translate('courts.activeCount', {count}) : translate('courts.rowHint')}
      onPress={() => navigation.navigate('Courts', {groupId: group.id})}
    />
  );
}
