import {findProfileSide, type DisplayedMatch} from '@tramline/domain';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {Banner} from '@/components/Banner/Banner';
import {Button} from '@/components/Button/Button';
import {Row} from '@/components/Layout/Layout';
import {ConfirmSheet} from '@/components/Sheet/ConfirmSheet';
import {translate, translateError} from '@/i18n';
import {useFixtureSummary} from '../shared/useFixtureSummary';
import {styles} from './styles';
import type {MatchDetailViewModel} from './useMatchDetailViewModel';

interface MatchActionsProps {
  match: DisplayedMatch;
  viewModel: MatchDetailViewModel;
}

export function MatchActions({match, viewModel}: MatchActionsProps): ReactNode {
  const {profileId, deleteSheet, deletion} = viewModel;
  const isFrozen =
    useFixtureSummary(match.fixtureId)?.seasonStatus === 'closed' && !match.syncStatus;
  if (!findProfileSide(match, profileId)) {
    return null;
  }
  const isAuthor = match.createdBy === profileId;

  return (
    <>
      <Button
        variant="secondary"
        icon={Repeat}
        label={translate('matchDetail.rematch')}
        onPress={() => viewModel.startRematch(match)}
      />
      {isAuthor && isFrozen && (
        <Banner tone="neutral" icon={Lock} message={translateError({code: 'match_frozen'})} />
      )}
      {isAuthor && !isFrozen && (
        <Row gap="md">
          <Button
            variant="secondary"
            icon={Pencil}
            label={translate('common.edit')}
            onPress={() => viewModel.editMatch(match)}
            style={styles.action}
          />
          <Button
            variant="danger"
            icon={Trash}
            label={translate('common.delete')}
            onPress={deleteSheet.open}
            style={styles.action}
          />
        </Row>
      )}
      <ConfirmSheet
        controller={deleteSheet}
        title={translate('matchDetail.deleteTitle')}
        message={translate('matchDetail.deleteMessage')}
        confirmLabel={translate('matchDetail.deleteMatch')}
        isLoading={deletion.isSubmitting}
        onConfirm={() => deletion.submit(match)}
      />
    </>
  );
}
