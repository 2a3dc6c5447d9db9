import {
  getAuthor,
  getFirstName,
  MAX_DISPUTE_REASON_LENGTH,
  type DisplayedMatch,
} from '@tramline/domain';
import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {Field} from '@/components/Field/Field';
import {Row} from '@/components/Layout/Layout';
import {ScreenFooter} from '@/components/Screen/Screen';
import {ConfirmSheet} from '@/components/Sheet/ConfirmSheet';
import {Text} from '@/components/Text/Text';
import {InputBox} from '@/components/TextField/InputBox';
import {translate} from '@/i18n';
import {styles} from '../styles';
import {useReviewViewModel} from './useReviewViewModel';

export function ReviewFooter({
  match,
  onEdit,
}: {
  match: DisplayedMatch;
  onEdit: () => void;
}): ReactNode {
  const {
    canConfirm,
    canDispute,
    canCorrect,
    isOnline,
    confirmation,
    dispute,
    disputeSheet,
    reason,
    setReason,
  } = useReviewViewModel(match);
  return (
    <>
      {canCorrect && (
        <ScreenFooter>
          <Button label={translate('confirmation.correctScore')} onPress={onEdit} />
        </ScreenFooter>
      )}
      {(canConfirm || canDispute) && (
        <ScreenFooter>
          {!isOnline && (
            <Text variant="caption" color="textMuted" isCentered>
              {translate('confirmation.needsConnection')}
            </Text>
          )}
          <Row>
            {canDispute && (
              <Button
                variant="secondary"
                label={translate('confirmation.dispute')}
                isDisabled={!isOnline}
                onPress={disputeSheet.open}
                style={styles.dispute}
              />
            )}
            {canConfirm && (
              <Button
                icon={Check}
                label={translate('confirmation.confirm')}
                isDisabled={!isOnline}
                isLoading={confirmation.isSubmitting}
                onPress={confirmation.submit}
                style={styles.confirm}
              />
            )}
          </Row>
        </ScreenFooter>
      )}
      <ConfirmSheet
        controller={disputeSheet}
        title={translate('confirmation.disputeTitle')}
        message={translate('confirmation.disputeMessage', {
          name: getFirstName(getAuthor(match).displayName),
        })}
        confirmLabel={translate('confirmation.disputeResult')}
        isLoading={dispute.isSubmitting}
        onConfirm={dispute.submit}>
        <Field label={translate('confirmation.reason')}>
          <InputBox
            label={translate('confirmation.reason')}
            placeholder={translate('confirmation.reasonExample')}
            maxLength={MAX_DISPUTE_REASON_LENGTH}
            returnKeyType="done"
            value={reason}
            onChangeText={setReason}
          />
        </Field>
      </ConfirmSheet>
    </>
  );
}
