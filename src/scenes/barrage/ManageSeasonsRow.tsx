import {skipToken} from '@reduxjs/toolkit/query';
import {listSeasonFixtures, type Group} from '@tramline/domain';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactNode} from 'react';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListRow} from '@/components/ListRow/ListRow';
import {useGetSeasonQuery, useGetSeasonsQuery} from '@/data/endpoints/seasons';
import {translate} from '@/i18n';
import {formatProgress} from '@/i18n/seasonText';
import {useAppNavigation} from '../routes';

export function ManageSeasonsRow({group}: {group: Group}): ReactNode {
  const navigation = useAppNavigation();
  const seasons = useGetSeasonsQuery(group.id).currentData?.items;
  const activeId = seasons?.find(({status}) => status === 'active')?.id;
  const season = useGetSeasonQuery(activeId ?? skipToken).currentData;

  return (
    <ListRow
      leading={<IconTile icon={Trophy} />}
      title={translate('barrage.manage.title')}
      subtitle={
        season
          ? `${season.name} · ${formatProgress(listSeasonFixtures(season))}`
          : translate(seasons && !activeId ? 'barrage.row.noActiveSeason' : 'barrage.row.hint')
      }
      onPress={() => navigation.navigate('ManageSeasons', {groupId: group.id})}
    />
  );
}
