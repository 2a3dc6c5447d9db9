import {getFirstName, getPlayerKey} from '@tramline/domain';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/Avatar/Avatar';
import {Chip} from '@/components/Chip/Chip';
import {ChipRow} from '@/components/Chip/ChipRow';
import {Field} from '@/components/Field/Field';
import {translate} from '@/i18n';
import {useStyles} from './styles';
import type {LineupEntry} from './useLineupEntry';

const MAX_RECENT_PLAYERS = 8;

/** Fills the first empty position in one tap. */
export function RecentPlayers({entry}: {entry: LineupEntry}): ReactNode {
  const styles = useStyles();
  const [position] = entry.emptyPositions;
  const {recentPartners, recentOpponents} = entry.directory;
  const chosenKeys = entry.players.map(getPlayerKey);
  const candidates = new Set(
    position === 'partner' ? [...recentPartners, ...recentOpponents] : recentOpponents,
  );
  const players = [...candidates]
    .filter(player => !chosenKeys.includes(getPlayerKey(player)))
    .slice(0, MAX_RECENT_PLAYERS);
  const firstNames = players.map(player => getFirstName(player.displayName));
  if (!position || players.length === 0) {
    return null;
  }

  return (
    <Field
      label={translate(
        position === 'partner' ? 'matchForm.recentPartners' : 'matchForm.recentOpponents',
      )}>
      <ChipRow>
        {players.map(player => {
          const firstName = getFirstName(player.displayName);
          const isAmbiguous = firstNames.indexOf(firstName) !== firstNames.lastIndexOf(firstName);
          return (
            <Chip
              key={getPlayerKey(player)}
              label={isAmbiguous ? player.displayName : firstName}
              accessibilityLabel={player.displayName}
              leading={
                <View style={styles.chipAvatar}>
                  <Avatar player={player} size={30} />
                </View>
              }
              onPress={() => entry.setPlayer(position, player)}
            />
          );
        })}
      </ChipRow>
    </Field>
  );
}
