import type {Member} from '@tramline/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {AccessBadge} from '@/components/AccessBadge/AccessBadge';
import {Avatar} from '@/components/Avatar/Avatar';
import {Icon} from '@/components/Icon/Icon';
import {Row} from '@/components/Layout/Layout';
import {ListRow} from '@/components/ListRow/ListRow';
import {useProfile} from '@/data/hooks';
import {translate} from '@/i18n';
import {formatMemberLevel} from '@/i18n/groupText';

export function MemberRow({member, onPress}: {member: Member; onPress: () => void}): ReactNode {
  const level = formatMemberLevel(member);
  const isOwnRow = member.profileId === useProfile().id;
  return (
    <ListRow
      leading={<Avatar player={member} />}
      title={member.displayName}
      subtitle={isOwnRow ? `${translate('groups.members.you')} · ${level}` : level}
      trailing={
        <Row gap="xs">
          <AccessBadge access={member} />
          <Icon icon={ChevronRight} color="textMuted" />
        </Row>
      }
      onPress={onPress}
    />
  );
}
