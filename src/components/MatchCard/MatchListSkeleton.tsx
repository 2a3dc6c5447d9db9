import {SIDES} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Card} from '../Card/Card';
import {Column, Row} from '../Layout/Layout';
import {Skeleton, SkeletonGroup} from '../Skeleton/Skeleton';

export function MatchListSkeleton({cardCount = 5}: {cardCount?: number}): ReactNode {
  return (
    <SkeletonGroup>
      {Array.from({length: cardCount}, (_, index) => (
        <Card key={index}>
          <Skeleton width="45%" height={14} />
          {SIDES.map(side => (
            <Row key={side}>
              <Skeleton width={24} height={24} />
              <Column isFlexible>
                <Skeleton width={side === 1 ? '60%' : '45%'} height={14} />
              </Column>
              <Skeleton width={54} height={16} />
            </Row>
          ))}
        </Card>
      ))}
    </SkeletonGroup>
  );
}
