import type {RequestError} from '@tramline/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactNode} from 'react';
import {Banner} from '@/components/Banner/Banner';
import {Button} from '@/components/Button/Button';
import {Row} from '@/components/Layout/Layout';
import {ConfirmSheet} from '@/components/Sheet/ConfirmSheet';
import {useAppSelector} from '@/data/hooks';
import type {QueueEntry} from '@/data/match-queue/matchQueueSlice';
import {selectEntry} from '@/data/match-queue/selectors';
import {translate, translateError} from '@/i18n';
import {styles} from './styles';
import {useRejectionViewModel} from './useRejectionViewModel';

function RejectionNotice({entry, error}: {entry: QueueEntry; error: RequestError}): ReactNode {
  const viewModel = useRejectionViewModel(entry);
  const {duplicateMatchId} = error;
  return (
    <>
      <Banner tone="danger" icon={CircleAlert} message={translateError(error)} />
      {duplicateMatchId ? (
        <Row gap="md">
          <Button
            variant="secondary"
            label={translate('matchDetail.saveAnyway')}
            onPress={viewModel.saveDuplicate}
            style={styles.action}
          />
          <Button
            label={translate('matchDetail.sameMatch')}
            onPress={() => viewModel.openDuplicate(duplicateMatchId)}
            style={styles.action}
          />
        </Row>
      ) : (
        <Row gap="md">
          <Button
            variant="secondary"
            label={translate('common.discard')}
            onPress={viewModel.discardSheet.open}
            style={styles.action}
          />
          {entry.operation === 'save' && error.code !== 'match_frozen' && (
            <Button
              label={translate('matchDetail.fixMatch')}
              onPress={viewModel.reopenForm}
              style={styles.action}
            />
          )}
        </Row>
      )}
      <ConfirmSheet
        controller={viewModel.discardSheet}
        title={translate('matchDetail.discardTitle')}
        message={translate('matchDetail.discardMessage')}
        confirmLabel={translate('matchDetail.discardChange')}
        onConfirm={viewModel.discardEntry}
      />
    </>
  );
}

/** Explains a match that the server does not have yet, or has rejected. */
export function SyncNotice({matchId}: {matchId: string}): ReactNode {
  const entry = useAppSelector(state => selectEntry(state, matchId));
  if (entry?.error) {
    return <RejectionNotice entry={entry} error={entry.error} />;
  }
  return (
    entry?.status === 'waiting' && (
      <Banner tone="info" icon={CloudUpload} message={translate('matchDetail.waitingMessage')} />
    )
  );
}
