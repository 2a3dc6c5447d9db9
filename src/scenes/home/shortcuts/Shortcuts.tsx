import type {ReactNode} from 'react';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {useAttentionShortcut} from './useAttentionShortcut';
import {useConfirmationShortcut} from './useConfirmationShortcut';
import {useDivisionShortcut} from './useDivisionShortcut';
import {useReservationShortcut} from './useReservationShortcut';
import {useScoreShortcut} from './useScoreShortcut';

/** What the player should look at next, most urgent first. */
export function Shortcuts(): ReactNode {
  const shortcuts = [
    useAttentionShortcut(),
    useConfirmationShortcut(),
    useScoreShortcut(),
    useReservationShortcut(),
    useDivisionShortcut(),
  ].filter(shortcut => shortcut !== null);
  return (
    <ListGroup>
      {shortcuts.map(({icon, tone, ...row}) => (
        <ListRow key={row.title} leading={<IconTile icon={icon} tone={tone} />} {...row} />
      ))}
    </ListGroup>
  );
}
