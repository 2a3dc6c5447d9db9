import type {GroupSummary} from '@tramline/domain';
import type {PropsWithChildren, ReactNode} from 'react';
import {formatGroupCaption} from '@/i18n/groupText';
import {CourtCard} from '../CourtCard/CourtCard';
import {Column, Row} from '../Layout/Layout';
import {Text} from '../Text/Text';

interface GroupCardProps extends PropsWithChildren {
  group: GroupSummary;
  badge?: ReactNode;
}

export function GroupCard({group, badge, children}: GroupCardProps): ReactNode {
  return (
    <CourtCard>
      <Row>
        <Column isFlexible>
          <Text variant="heading" color="onCourt" numberOfLines={2}>
            {group.name}
          </Text>
        </Column>
        {badge}
      </Row>
      <Text variant="caption" color="onCourtMuted">
        {formatGroupCaption(group)}
      </Text>
      {children}
    </CourtCard>
  );
}
