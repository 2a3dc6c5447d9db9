import CameraOff from 'lucide-react-native/icons/camera-off';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {Card} from '@/components/Card/Card';
import {IconTile} from '@/components/IconTile/IconTile';
import {Column, Row} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {styles} from '../styles';
import type {PhotoDraft} from './usePhotoDraft';

/** Also shown after a cancel, which is all that iOS reports of a denied camera. */
export function PickFailureCard({draft}: {draft: PhotoDraft}): ReactNode {
  const {failure} = draft;
  if (!failure) {
    return null;
  }
  return (
    <Card>
      <Row accessible role="alert" aria-live="polite" gap="md">
        <IconTile icon={CameraOff} tone={failure === 'cancelled' ? 'neutral' : 'warning'} />
        <Column isFlexible>
          <Text variant="bodyStrong">{translate(`profile.photo.failures.${failure}`)}</Text>
          <Text variant="caption" color="textMuted">
            {translate('profile.photo.accessHint')}
          </Text>
        </Column>
      </Row>
      <Row>
        <Button
          variant="secondary"
          size="small"
          label={translate('profile.photo.openSettings')}
          onPress={draft.openPermissionSettings}
          style={styles.failureAction}
        />
        <Button
          variant="secondary"
          size="small"
          label={translate('profile.photo.skip')}
          onPress={draft.dismissFailure}
          style={styles.failureAction}
        />
      </Row>
    </Card>
  );
}
