import {getFirstName, normalizeName} from '@tramline/domain';
import {signUp} from '../../backend/src/auth/service';
import type {Context} from '../../backend/src/context';
import {editProfile} from '../../backend/src/profiles/service';
import {SEED_PASSWORD} from './logins';

export interface SeedPlayer {
  id: string;
  displayName: string;
  startingLevel: number;
}

// The first player is the test login.
const STARTING_LEVELS: Record<string, number> = {
  'Ana Ribeiro': 3.5,
  'Tom Berg': 3.7,
  'Marta Silva': 4,
  'Paulo Nunes': 4.4,
  'Iris Chen': 4.2,
  'Leo Costa': 4,
  'João Prado': 3.9,
  'Nina Okafor': 3.6,
  'Caio Duarte': 3.4,
  'Eva Lind': 3.3,
  'Maria João Reis': 4.2,
  'Hugo Ferraz': 3,
  'Bia Tavares': 3.1,
  'Otávio Lima': 3.4,
  'Yuki Mori': 2.8,
  'Maximiliano de Albuquerque Vasconcellos': 3.2,
};

export async function seedPlayer(
  context: Context,
  displayName: string,
  startingLevel: number,
): Promise<SeedPlayer> {
  const email = `${normalizeName(getFirstName(displayName))}@example.com`;
  const {profileId} = await signUp(context, {email, password: SEED_PASSWORD});
  const hand = displayName.startsWith('M') ? 'left' : 'right';
  await editProfile(context, profileId, {displayName, hand, startingLevel});
  return {id: profileId, displayName, startingLevel};
}

export function seedPlayers(context: Context): Promise<SeedPlayer[]> {
  return Promise.all(
    Object.entries(STARTING_LEVELS).map(([name, level]) => seedPlayer(context, name, level)),
  );
}
