import Ticket from 'lucide-react-native/icons/ticket';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {CourtCard} from '@/components/CourtCard/CourtCard';
import {GroupCard} from '@/components/GroupCard/GroupCard';
import {Header} from '@/components/Header/Header';
import {IconTile} from '@/components/IconTile/IconTile';
import {Column, Row} from '@/components/Layout/Layout';
import {FormScreen} from '@/components/Screen/FormScreen';
import {Text} from '@/components/Text/Text';
import {TextField} from '@/components/TextField/TextField';
import {translate} from '@/i18n';
import {DiscardSheet} from '../shared/DiscardSheet';
import {OfflineBanner} from '../shared/OfflineBanner';
import {useJoinGroupViewModel} from './useJoinGroupViewModel';

/** About as tall as the `GroupCard` that replaces it, so that the focused field does not jump. */
function CodePromptCard(): ReactNode {
  return (
    <CourtCard>
      <Row gap="md">
        <IconTile icon={Ticket} tone="primary" />
        <Column isFlexible>
          <Text variant="heading" color="onCourt">
            {translate('groups.join.introTitle')}
          </Text>
          <Text variant="caption" color="onCourtMuted">
            {translate('groups.join.introMessage')}
          </Text>
        </Column>
      </Row>
    </CourtCard>
  );
}

export function JoinGroupScene(): ReactNode {
  const {control, group, status, isCodePrefilled, isOnline, exit, submit, isSubmitting} =
    useJoinGroupViewModel();

  return (
    <FormScreen
      header={
        <>
          <Header isForm title={translate('groups.join.title')} onBack={exit.requestClose} />
          <OfflineBanner message={translate('common.offlineForm')} />
        </>
      }
      footer={
        <Button
          label={translate(`groups.join.submit.${status}`)}
          isLoading={isSubmitting}
          isDisabled={!isOnline}
          onPress={submit}
        />
      }>
      <Column gap="lg">
        {group ? <GroupCard group={group} /> : <CodePromptCard />}
        <TextField
          autoFocus={!isCodePrefilled}
          control={control}
          name="code"
          label={translate('groups.join.code')}
          hint={translate(group ? `groups.join.status.${status}` : 'groups.join.codeHint')}
          invalidMessage={translate('groups.join.codeInvalid')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Column>
      <DiscardSheet exit={exit} />
    </FormScreen>
  );
}
