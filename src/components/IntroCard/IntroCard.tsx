import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {CourtCard} from '../CourtCard/CourtCard';
import {IconTile} from '../IconTile/IconTile';
import {Column, Row} from '../Layout/Layout';
import {Text} from '../Text/Text';

interface IntroCardProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  message: string;
}

/** A court card that says what its screen is for. */
export function IntroCard({icon, title, subtitle, message}: IntroCardProps): ReactNode {
  return (
    <CourtCard>
      <Column gap="md">
        <Row gap="md">
          <IconTile icon={icon} tone="primary" />
          <Column isFlexible>
            <Text role="heading" variant="heading" color="onCourt">
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="label" color="primary" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </Column>
        </Row>
        <Text color="onCourtMuted">{message}</Text>
      </Column>
    </CourtCard>
  );
}
