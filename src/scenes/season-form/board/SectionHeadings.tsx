import {DIVISION_SIZE_RANGE} from '@tramline/domain';
import type {PropsWithChildren, ReactNode} from 'react';
import {Badge} from '@/components/Badge/Badge';
import {Column, Row} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {formatDivision} from '@/i18n/seasonText';
import {useStyles} from './styles';

interface DivisionHeadingProps {
  rank: number;
  size: number;
  maxSize: number;
}

function Heading({
  title,
  count,
  children,
}: PropsWithChildren<{title: string; count: string}>): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.heading}>
      <Column isFlexible>
        <Text role="heading" variant="heading" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </Column>
      {children}
      <Text variant="caption" color="textMuted">
        {count}
      </Text>
    </Row>
  );
}

export function DivisionHeading({rank, size, maxSize}: DivisionHeadingProps): ReactNode {
  const missingCount = DIVISION_SIZE_RANGE.min - size;
  return (
    <Heading
      title={formatDivision(rank)}
      count={translate('seasonForm.divisionSize', {count: size, max: maxSize})}>
      {missingCount > 0 && (
        <Badge tone="warning" label={translate('seasonForm.tooFew', {count: missingCount})} />
      )}
      {size > maxSize && (
        <Badge tone="danger" label={translate('seasonForm.tooMany', {count: size - maxSize})} />
      )}
    </Heading>
  );
}

export function NotPlayingHeading({size}: {size: number}): ReactNode {
  return (
    <Heading
      title={translate('seasonForm.notPlaying')}
      count={translate('seasonForm.memberCount', {count: size})}
    />
  );
}
