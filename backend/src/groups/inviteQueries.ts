import type {Invite} from '@tramline/domain';
import type {Queryable} from '../database/database';

export async function findInvite(database: Queryable, groupId: string): Promise<Invite> {
  const [invite] = await database.query<Invite>(
    'SELECT invite_code AS code FROM groups WHERE id = $1',
    [groupId],
  );
  return invite!;
}

export async function updateInviteCode(
  database: Queryable,
  groupId: string,
  code: string,
): Promise<void> {
  await database.query('UPDATE groups SET invite_code = $2 WHERE id = $1', [groupId, code]);
}
