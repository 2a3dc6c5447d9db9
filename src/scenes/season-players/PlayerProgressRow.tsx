import type {PlayerProgress} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Avatar} from '@/components/Avatar/Avatar';
import {ListRow} from '@/components/ListRow/ListRow';
import {translate} from '@/i18n';
import {formatDivision, formatOpenCount} from '@/i18n/seasonText';
import {useAppNavigation} from '../routes';

interface PlayerProgressRowProps {
  seasonId: string;
  progress: PlayerProgress;
}

export function PlayerProgressRow({seasonId, progress}: PlayerProgressRowProps): ReactNode {
  const navigation = useAppNavigation();
  const {player, divisionRank, openCount, isWithdrawn} = progress;
  const state = isWithdrawn ? translate('barrage.withdrawn') : formatOpenCount(openCount);
  return (
    <ListRow
      leading={<Avatar player={player} />}
      title={player.displayName}
      subtitle={`${formatDivision(divisionRank)} · ${state}`}
      onPress={() => navigation.navigate('SeasonPlayer', {seasonId, profileId: player.profileId})}
    />
  );
}
