import type {Context} from '../../backend/src/context';
import {editMember} from '../../backend/src/groups/membershipService';
import {requestMembership} from '../../backend/src/groups/requestService';
import {seedGroup, type SeedGroup} from './groups';
import {seedPlayer} from './players';
import {rewindContext} from './time';

const PLAYER_NAMES = [
  'Helena Braga',
  'Diego Farias',
  'Lívia Campos',
  'Omar Haddad',
  'Renata Pires',
  'Felipe Sato',
  'Greta Holm',
  'Vitor Amaral',
  'Alice Moura',
];

const PUBLIC_GROUPS = [
  {name: 'Early Birds', city: 'Recife', memberCount: 6},
  {name: 'Red Clay', city: 'Santos', memberCount: 8},
  {name: 'Tênis Ibirapuera', city: 'São Paulo', memberCount: 7},
  {name: 'Tejo Racquets', city: 'Lisboa', memberCount: 4},
];

const APPLICANTS = [
  {name: 'Sara Klein', level: 4.5, daysAgo: 1},
  {name: 'Rui Matos', level: 3, daysAgo: 0},
];

async function seedPublicGroups(context: Context, testLoginId: string): Promise<void> {
  const players = await Promise.all(
    PLAYER_NAMES.map((name, index) => seedPlayer(context, name, 3 + (index % 4) / 2)),
  );
  for (const {name, city, memberCount} of PUBLIC_GROUPS) {
    await seedGroup(context, name, players.slice(-memberCount), city);
  }
  const requestedGroup = await seedGroup(context, 'Hill Park Club', players);
  await requestMembership(context, {groupId: requestedGroup.id, profileId: testLoginId});
}

/** Adds other public groups, entry requests for the club, and a club member with permissions. */
export async function seedCommunity(context: Context, club: SeedGroup): Promise<void> {
  const pastContext = rewindContext(context, 30);
  await seedPublicGroups(pastContext, club.admin.id);
  await editMember(pastContext, {groupId: club.id, profileId: club.admin.id}, club.members[2]!.id, {
    permissions: ['manage_courts', 'manage_barrage'],
  });
  for (const {name, level, daysAgo} of APPLICANTS) {
    const applicant = await seedPlayer(pastContext, name, level);
    await requestMembership(rewindContext(context, daysAgo), {
      groupId: club.id,
      profileId: applicant.id,
    });
  }
}
