import type {RequestError} from '@tramline/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactNode} from 'react';
import {translate, translateError} from '@/i18n';
import {IconButton} from '../IconButton/IconButton';
import {IconTile} from '../IconTile/IconTile';
import {ListGroup} from '../ListGroup/ListGroup';
import {ListRow} from '../ListRow/ListRow';

interface RetryCardProps {
  title?: string;
  error: RequestError;
  onRetry: () => void;
}

/** A failed read of one section, on a screen whose other sections are usable. */
export function RetryCard({
  title = translate('common.loadFailed'),
  error,
  onRetry,
}: RetryCardProps): ReactNode {
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={CloudOff} />}
        title={title}
        subtitle={translateError(error)}
        trailing={
          <IconButton icon={RefreshCw} label={translate('common.retry')} onPress={onRetry} />
        }
      />
    </ListGroup>
  );
}
