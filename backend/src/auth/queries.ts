import type {Queryable} from '../database/database';

export interface Account {
  profileId: string;
  email: string;
  passwordHash: string;
}

export async function insertAccount(database: Queryable, account: Account): Promise<void> {
  await database.query(
    'INSERT INTO accounts (profile_id, email, password_hash) VALUES ($1, $2, $3)',
    [account.profileId, account.email, account.passwordHash],
  );
}

export async function findAccountByEmail(
  database: Queryable,
  email: string,
): Promise<Account | undefined> {
  const [account] = await database.query<Account>(
    `SELECT profile_id AS "profileId", email, password_hash AS "passwordHash"
     FROM accounts WHERE email = $1`,
    [email],
  );
  return account;
}
