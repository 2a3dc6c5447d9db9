import type {Group} from '@tramline/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {translate} from '@/i18n';
import {describeConfirmationRule} from '@/i18n/groupText';
import {TimeZoneRow} from '../group-form/TimeZoneRow';

/** The group's settings, for the members who cannot edit them. */
export function GroupDetails({group}: {group: Group}): ReactNode {
  const confirmationRule = describeConfirmationRule(group.requireConfirmation);
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={group.visibility === 'public' ? Globe : Lock} />}
        title={translate(`groups.visibility.${group.visibility}.label`)}
        subtitle={translate(`groups.visibility.${group.visibility}.description`)}
      />
      <ListRow
        leading={<IconTile icon={CircleCheck} />}
        title={confirmationRule.label}
        subtitle={confirmationRule.description}
      />
      <TimeZoneRow timeZone={group.timeZone} />
    </ListGroup>
  );
}
