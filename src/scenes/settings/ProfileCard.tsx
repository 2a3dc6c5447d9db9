import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactNode} from 'react';
import {Avatar} from '@/components/Avatar/Avatar';
import {Button} from '@/components/Button/Button';
import {CourtCard} from '@/components/CourtCard/CourtCard';
import {Column, Row} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import {useOwnPlayer, useProfile} from '@/data/hooks';
import {translate} from '@/i18n';
import {styles} from './styles';

export function ProfileCard({onEdit}: {onEdit: () => void}): ReactNode {
  const player = useOwnPlayer();
  const {email} = useProfile();
  return (
    <CourtCard>
      <Row gap="lg">
        <Avatar player={player} size={80} />
        <Column isFlexible>
          <Text variant="heading" color="onCourt" numberOfLines={2}>
            {player.displayName}
          </Text>
          <Text variant="caption" color="onCourtMuted" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
          <Button
            size="small"
            icon={Pencil}
            label={translate('profile.editTitle')}
            onPress={onEdit}
            style={styles.editButton}
          />
        </Column>
      </Row>
    </CourtCard>
  );
}
