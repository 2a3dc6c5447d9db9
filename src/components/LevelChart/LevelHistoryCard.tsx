import {selectLevelRange, type LevelPoint} from '@tramline/domain';
import {useMemo, useState, type ReactNode} from 'react';
import Svg, {Circle, Line} from 'react-native-svg';
import {translate} from '@/i18n';
import {getToday} from '@/i18n/dates';
import {formatLevel} from '@/i18n/numbers';
import {useTheme} from '@/theme';
import {Card} from '../Card/Card';
import {Column, Row} from '../Layout/Layout';
import {LevelChangeBadge} from '../LevelChangeBadge/LevelChangeBadge';
import {SegmentedControl} from '../SegmentedControl/SegmentedControl';
import {Text} from '../Text/Text';
import {LevelChart} from './LevelChart';
import {useStyles} from './styles';

const RANGES = ['month', 'quarter', 'year', 'all'] as const;
type Range = (typeof RANGES)[number];

const MONTH_COUNTS: Record<Range, number | null> = {month: 1, quarter: 3, year: 12, all: null};

function EmptyChart(): ReactNode {
  const {colors} = useTheme();
  return (
    <>
      <Svg aria-hidden width="100%" height={24}>
        <Line
          x1={6}
          x2="100%"
          y1={12}
          y2={12}
          stroke={colors.textMuted}
          strokeWidth={2}
          strokeDasharray="1 7"
          strokeLinecap="round"
        />
        <Circle cx={6} cy={12} r={5} fill={colors.primaryText} />
      </Svg>
      <Text variant="caption" color="textMuted">
        {translate('statistics.chart.empty')}
      </Text>
    </>
  );
}

interface LevelHistoryCardProps {
  level: number;
  history: LevelPoint[];
}

export function LevelHistoryCard({level, history}: LevelHistoryCardProps): ReactNode {
  const styles = useStyles();
  const [range, setRange] = useState<Range>('quarter');
  const today = getToday();
  const points = useMemo(
    () => selectLevelRange(history, MONTH_COUNTS[range], today),
    [history, range, today],
  );
  const [firstPoint] = points;

  return (
    <Card>
      <Row style={styles.header}>
        <Column accessible>
          <Text variant="overline" color="textMuted">
            {translate('statistics.chart.level')}
          </Text>
          <Text variant="title">{formatLevel(level)}</Text>
        </Column>
        {firstPoint && (
          <LevelChangeBadge
            levelBefore={firstPoint.level}
            levelAfter={level}
            period={translate(`statistics.chart.period.${range}`)}
          />
        )}
      </Row>
      {firstPoint ? (
        <>
          <LevelChart points={points} />
          <SegmentedControl
            label={translate('statistics.chart.rangeLabel')}
            options={RANGES.map(value => ({
              value,
              label: translate(`statistics.chart.range.${value}`),
            }))}
            value={range}
            onChange={setRange}
          />
        </>
      ) : (
        <EmptyChart />
      )}
    </Card>
  );
}
