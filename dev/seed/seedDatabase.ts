import type {Context} from '../../backend/src/context';
import {seedCommunity} from './community';
import {seedCourts} from './courts';
import {seedGroup} from './groups';
import {seedMatchHistory} from './matches';
import {markOldNotificationsRead, renumberNotifications} from './notifications';
import {seedPlayers} from './players';
import {seedSeasons} from './seasons';
import {rewindContext} from './time';

/** Creates a club with a year of history, through the services that the API itself calls. */
export async function seedDatabase(context: Context): Promise<void> {
  const players = await seedPlayers(rewindContext(context, 400));
  const club = await seedGroup(rewindContext(context, 390), 'Lakeside Tennis', players);
  const doublesPlayers = players.slice(0, 10).reverse();
  const doublesGroup = await seedGroup(
    rewindContext(context, 380),
    'Sunday Doubles',
    doublesPlayers,
  );
  await seedMatchHistory(context, club, doublesGroup);
  await seedCommunity(context, club);
  await seedSeasons(context, club);
  await seedCourts(context, club);
  await renumberNotifications(context);
  await markOldNotificationsRead(context, players);
}
