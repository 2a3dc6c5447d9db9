import type {SeasonSummary} from '@tramline/domain';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type {ReactNode} from 'react';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {describeSeason} from '@/i18n/seasonText';
import {useAppNavigation} from '../routes';

/** For organisers: the drafts among `seasons`, each of which opens in the season form. */
export function DraftList({seasons}: {seasons: SeasonSummary[]}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      {seasons
        .filter(season => season.status === 'draft')
        .map(draft => (
          <ListRow
            key={draft.id}
            leading={<IconTile icon={FilePenLine} tone="warning" />}
            title={draft.name}
            subtitle={describeSeason(draft)}
            onPress={() =>
              navigation.navigate('SeasonForm', {groupId: draft.groupId, draftId: draft.id})
            }
          />
        ))}
    </ListGroup>
  );
}
