import {
  computeSetWinners,
  getOppositeSide,
  getSetDisplay,
  getSetKind,
  getSidePlayers,
  type Match,
  type Score,
  type Side,
} from '@tramline/domain';
import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {formatSideName} from '@/i18n/matchText';
import {Avatar} from '../Avatar/Avatar';
import {Row} from '../Layout/Layout';
import {Text} from '../Text/Text';
import {APPEARANCES, styles} from './styles';

const MAX_LARGE_SET_COUNT = 3;

interface ScoreboardProps {
  match: Score & Pick<Match, 'players' | 'format'> & {winnerSide: Side | null};
  firstSide: Side;
  isOnCourt?: boolean;
}

/** Both sides with their games. Each set is a column, so its two scores always line up. */
export function Scoreboard({match, firstSide, isOnCourt}: ScoreboardProps): ReactNode {
  const {fontScale} = useWindowDimensions();
  const courtAppearance =
    match.sets.length > MAX_LARGE_SET_COUNT ? APPEARANCES.compactCourt : APPEARANCES.court;
  const appearance = isOnCourt ? courtAppearance : APPEARANCES.card;
  const rowStyle = {height: appearance.rowHeight * Math.max(1, fontScale)};
  const sides = [firstSide, getOppositeSide(firstSide)];
  const setWinners = computeSetWinners(match);

  return (
    <Row gap="xs">
      <View style={styles.names}>
        {sides.map(side => {
          const players = getSidePlayers(match.players, side);
          const isWinner = side === match.winnerSide;
          return (
            <Row key={side} style={rowStyle}>
              <View style={styles.avatars}>
                {players.map((player, index) => (
                  <View key={index} style={index > 0 && styles.overlappingAvatar}>
                    <Avatar player={player} size={appearance.avatarSizes[match.format]} />
                  </View>
                ))}
              </View>
              <Text
                variant={isWinner ? 'bodyStrong' : 'body'}
                color={isWinner ? appearance.winnerColor : appearance.mutedColor}
                numberOfLines={appearance.nameLineCount}>
                {formatSideName(players)}
              </Text>
            </Row>
          );
        })}
      </View>
      {match.sets.map((set, setIndex) => (
        <View
          key={setIndex}
          style={{
            marginLeft:
              match.sets.length > MAX_LARGE_SET_COUNT ? appearance.setGap / 2 : appearance.setGap,
          }}>
          {sides.map(side => {
            const {value, superscript} = getSetDisplay(
              set,
              getSetKind(match.scoring, setIndex),
              side,
            );
            const color =
              setWinners[setIndex] === side ? appearance.wonSetColor : appearance.mutedColor;
            return (
              <View key={side} style={[styles.cell, rowStyle]}>
                <Text
                  variant={appearance.scoreVariant}
                  color={color}
                  maxFontSizeMultiplier={appearance.maxScoreScale}>
                  {value}
                </Text>
                {superscript !== null && (
                  <Text
                    variant={appearance.superscriptVariant}
                    color={color}
                    maxFontSizeMultiplier={appearance.maxScoreScale}
                    style={styles.superscript}>
                    {superscript}
                  </Text>
                )}
              </View>
            );
          })}
        </View>
      ))}
    </Row>
  );
}
