import type {Division} from '@tramline/domain';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {ScrollView, View, type LayoutChangeEvent} from 'react-native';
import {Chip} from '@/components/Chip/Chip';
import {ChipRow} from '@/components/Chip/ChipRow';
import {formatDivision} from '@/i18n/seasonText';

/** Keeps part of the previous chip in view, to show that the row scrolls. */
const SCROLL_MARGIN = 124;

interface DivisionChipsProps {
  divisions: Division[];
  selectedRank: number;
  onSelect: (rank: number) => void;
}

export function DivisionChips({divisions, selectedRank, onSelect}: DivisionChipsProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsByRank, setOffsetsByRank] = useState<Record<number, number>>({});
  const selectedOffset = offsetsByRank[selectedRank] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({x: Math.max(0, selectedOffset - SCROLL_MARGIN)});
  }, [selectedOffset]);

  function saveOffset(rank: number, {nativeEvent: {layout}}: LayoutChangeEvent): void {
    setOffsetsByRank(offsets => ({...offsets, [rank]: layout.x}));
  }

  return (
    divisions.length > 1 && (
      <ChipRow ref={scrollRef}>
        {divisions.map(({rank}) => (
          <View key={rank} onLayout={event => saveOffset(rank, event)}>
            <Chip
              label={formatDivision(rank)}
              isSelected={rank === selectedRank}
              onPress={() => onSelect(rank)}
            />
          </View>
        ))}
      </ChipRow>
    )
  );
}
