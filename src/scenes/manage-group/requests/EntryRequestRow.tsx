import type {EntryRequest} from '@tramline/domain';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {Avatar} from '@/components/Avatar/Avatar';
import {Button} from '@/components/Button/Button';
import {IconButton} from '@/components/IconButton/IconButton';
import {Row} from '@/components/Layout/Layout';
import {ListRow} from '@/components/ListRow/ListRow';
import {useIsOnline} from '@/data/hooks';
import {translate} from '@/i18n';
import {formatDay, getLocalDate} from '@/i18n/dates';
import {formatMemberLevel} from '@/i18n/groupText';
import {useIsCompactWidth} from '../../shared/useIsCompactWidth';
import {useSubmit} from '../../shared/useSubmit';

interface EntryRequestRowProps {
  request: EntryRequest;
  onApprove: () => Promise<void>;
  onReject: () => void;
}

export function EntryRequestRow({request, onApprove, onReject}: EntryRequestRowProps): ReactNode {
  const isOnline = useIsOnline();
  const isCompact = useIsCompactWidth();
  const {submit, isSubmitting} = useSubmit(onApprove);
  const name = request.displayName;

  return (
    <ListRow
      leading={!isCompact && <Avatar player={request} />}
      title={name}
      subtitle={`${formatMemberLevel(request)} · ${formatDay(getLocalDate(request.requestedAt))}`}
      trailing={
        <Row>
          <IconButton
            icon={X}
            label={translate('groupAdmin.requests.label.reject', {name})}
            isDisabled={!isOnline || isSubmitting}
            onPress={onReject}
          />
          <Button
            size="small"
            label={translate('groupAdmin.requests.approve')}
            accessibilityLabel={translate('groupAdmin.requests.label.approve', {name})}
            isLoading={isSubmitting}
            isDisabled={!isOnline}
            onPress={submit}
          />
        </Row>
      }
    />
  );
}
