import {findProfileSide, type DisplayedMatch} from '@tramline/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {Row} from '@/components/Layout/Layout';
import {ConfirmSheet} from '@/components/Sheet/ConfirmSheet';
import {translate} from '@/i18n';
import {styles} from './styles';
import type {MatchDetailViewModel} from './useMatchDetailViewModel';

interface MatchActionsProps {
  match: DisplayedMatch;
  viewModel: MatchDetailViewModel;
}

export function MatchActions({match, viewModel}: MatchActionsProps): ReactNode {
  const {profileId, deleteSheet, deletion} = viewModel;
  if (!findProfileSide(match, profileId)) {
    return null;
  }
  const isEditable = match.createdBy === profileId;

  return (
    <>
      <Button
        variant="secondary"
        icon={Repeat}
        label={translate('matchDetail.rematch')}
        onPress={() => viewModel.startRematch(match)}
      />
      {isEditable && (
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
