import type {SeasonSummary} from '@tramline/domain';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {translate} from '@/i18n';
import {DraftList} from './DraftList';

interface NextSeasonRowProps {
  summaries: SeasonSummary[];
  onCreate: () => void;
}

/** Leads an organiser from a closed season to the next: its draft, or a new one. */
export function NextSeasonRow({summaries, onCreate}: NextSeasonRowProps): ReactNode {
  if (summaries.some(({status}) => status === 'draft')) {
    return <DraftList seasons={summaries} />;
  }
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={Plus} tone="primary" />}
        title={translate('barrage.nextSeason')}
        subtitle={translate('barrage.nextSeasonHint')}
        onPress={onCreate}
      />
    </ListGroup>
  );
}
