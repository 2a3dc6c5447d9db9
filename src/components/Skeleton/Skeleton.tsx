import type {ReactNode} from 'react';
import {View, type DimensionValue} from 'react-native';
import {translate} from '@/i18n';
import {RADIUS, useTheme} from '@/theme';
import {Card} from '../Card/Card';
import {Column, Row} from '../Layout/Layout';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
}

export function Skeleton({height, width}: SkeletonProps): ReactNode {
  const {colors} = useTheme();
  return (
    <View style={{height, width, borderRadius: RADIUS.card, backgroundColor: colors.control}} />
  );
}

/** Announces its skeletons to screen readers as one loading indicator. */
export function SkeletonGroup({children}: {children: ReactNode}): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label={translate('common.loading')} gap="md">
      {children}
    </Column>
  );
}

/** Stands in for a `ListGroup` of rows with avatars. */
export function ListSkeleton({rowCount = 6}: {rowCount?: number}): ReactNode {
  return (
    <SkeletonGroup>
      <Card>
        <Column gap="xl">
          {Array.from({length: rowCount}, (_, index) => (
            <Row key={index} gap="md">
              <Skeleton width={36} height={36} />
              <Column isFlexible gap="sm">
                <Skeleton width="55%" height={13} />
                <Skeleton width="35%" height={11} />
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
    </SkeletonGroup>
  );
}
