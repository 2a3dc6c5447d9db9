import {formatInviteCode, type Group} from '@tramline/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {CourtCard} from '@/components/CourtCard/CourtCard';
import {Icon} from '@/components/Icon/Icon';
import {Column, Row} from '@/components/Layout/Layout';
import {RetryCard} from '@/components/RetryCard/RetryCard';
import {ConfirmSheet} from '@/components/Sheet/ConfirmSheet';
import {Skeleton, SkeletonGroup} from '@/components/Skeleton/Skeleton';
import {Text} from '@/components/Text/Text';
import {Touchable} from '@/components/Touchable/Touchable';
import {useIsOnline} from '@/data/hooks';
import {translate} from '@/i18n';
import {useIsCompactWidth} from '../shared/useIsCompactWidth';
import {styles} from './styles';
import {useInviteViewModel} from './useInviteViewModel';

export function InviteCard({group}: {group: Group}): ReactNode {
  const isOnline = useIsOnline();
  const isCompact = useIsCompactWidth();
  const {invite, replaceSheet, replacement, shareInvite} = useInviteViewModel(group);
  if (!invite.data) {
    return invite.error ? (
      <RetryCard
        title={translate('groups.join.code')}
        error={invite.error}
        onRetry={invite.refresh}
      />
    ) : (
      <SkeletonGroup>
        <Skeleton height={106} />
      </SkeletonGroup>
    );
  }
  const {code} = invite.data;

  return (
    <CourtCard style={styles.inviteCard}>
      <Row style={styles.inviteRow}>
        <Column>
          <Text variant="overline" color="onCourtMuted">
            {translate('groups.join.code')}
          </Text>
          <Text selectable variant="stat" color="onCourt" style={styles.inviteCode}>
            {formatInviteCode(code)}
          </Text>
        </Column>
        <Button
          size="small"
          icon={isCompact ? undefined : Share}
          label={translate('groupAdmin.invite.share')}
          accessibilityLabel={translate('groupAdmin.invite.shareLabel')}
          onPress={() => shareInvite(code)}
        />
      </Row>
      <Touchable
        disabled={!isOnline}
        hitSlop={4}
        onPress={replaceSheet.open}
        style={[styles.replaceButton, !isOnline && styles.disabled]}>
        <Icon icon={RefreshCw} color="onCourtMuted" size={14} />
        <Text variant="badge" color="onCourtMuted">
          {translate('groupAdmin.invite.replace')}
        </Text>
      </Touchable>
      <ConfirmSheet
        controller={replaceSheet}
        title={translate('groupAdmin.invite.replaceTitle')}
        message={translate('groupAdmin.invite.replaceMessage')}
        confirmLabel={translate('groupAdmin.invite.replaceConfirm')}
        isLoading={replacement.isSubmitting}
        onConfirm={replacement.submit}
      />
    </CourtCard>
  );
}
