import type {RequestError} from '@tramline/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';
import {translate, translateError} from '@/i18n';
import {Button} from '../Button/Button';
import {Card} from '../Card/Card';
import {Icon} from '../Icon/Icon';
import {Column, Row} from '../Layout/Layout';
import {Text} from '../Text/Text';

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
    <Card>
      <Row gap="md">
        <Icon icon={CloudOff} color="textMuted" />
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {translateError(error)}
          </Text>
        </Column>
        <Button variant="link" size="small" label={translate('common.retry')} onPress={onRetry} />
      </Row>
    </Card>
  );
}
