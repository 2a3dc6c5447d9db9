import type {Division, Season} from '@tramline/domain';
import Layers from 'lucide-react-native/icons/layers';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type {ReactNode} from 'react';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {Sheet} from '@/components/Sheet/Sheet';
import {translate} from '@/i18n';
import {formatDivision} from '@/i18n/seasonText';
import type {BarrageViewModel} from './useBarrageViewModel';

interface ShareSheetProps {
  season: Season;
  division: Division;
  viewModel: BarrageViewModel;
}

export function ShareSheet({season, division, viewModel}: ShareSheetProps): ReactNode {
  return (
    <Sheet controller={viewModel.shareSheet} title={translate('barrage.share.title')}>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={ListOrdered} />}
          title={formatDivision(division.rank)}
          onPress={() => viewModel.shareStandings(season, [division])}
        />
        <ListRow
          leading={<IconTile icon={Layers} />}
          title={translate('barrage.share.allDivisions')}
          onPress={() => viewModel.shareStandings(season, season.divisions)}
        />
      </ListGroup>
    </Sheet>
  );
}
