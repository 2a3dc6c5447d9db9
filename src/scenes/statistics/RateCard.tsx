import type {MatchFormat, OpponentBand, WinLoss} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Card} from '@/components/Card/Card';
import {Column, Row} from '@/components/Layout/Layout';
import {ProgressBar} from '@/components/ProgressBar/ProgressBar';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {formatRate} from '@/i18n/numbers';
import {styles} from './styles';

interface CategoryRate extends WinLoss {
  category: MatchFormat | OpponentBand;
}

interface RateCardProps {
  title: string;
  rates: CategoryRate[];
  hint?: string;
}

function RateRow({category, wins, losses, winRate}: CategoryRate): ReactNode {
  const name = translate(`statistics.category.${category}`);
  const label = `${name}: ${formatRate(winRate)}, ${translate('statistics.record', {wins, losses})}`;
  return (
    <Column accessible role="group" aria-label={label} gap="xs">
      <Row>
        <Column isFlexible>
          <Text>{name}</Text>
        </Column>
        {winRate !== null && (
          <Text variant="caption" color="textMuted">
            {wins}–{losses}
          </Text>
        )}
        <Text variant="bodyStrong">{formatRate(winRate)}</Text>
      </Row>
      <ProgressBar fraction={(winRate ?? 0) / 100} />
    </Column>
  );
}

export function RateCard({title, rates, hint}: RateCardProps): ReactNode {
  return (
    <Card style={styles.rateCard}>
      <Text role="heading" variant="overline" color="textMuted">
        {title}
      </Text>
      {rates.map(rate => (
        <RateRow key={rate.category} {...rate} />
      ))}
      {!!hint && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Card>
  );
}
