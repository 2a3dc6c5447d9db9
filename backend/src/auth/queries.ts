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

/** Returns false if the account has been deleted, or its password changed, since it was read. */
export async function lockUnchangedAccount(
  transaction: Queryable,
  {profileId, passwordHash}: Account,
): Promise<boolean> {
  const rows = await transaction.query(
    'SELECT FROM accounts WHERE profile_id = $1 AND password_hash = $2 FOR SHARE',
    [profileId, passwordHash],
  );
  return rows.length > 0;
}

/** Returns the account's profile id, or undefined when `email` has no account. */
export async function updatePasswordHash(
  database: Queryable,
  email: string,
  passwordHash: string,
): Promise<string | undefined> {
  const [account] = await database.query<{profileId: string}>(
    'UPDATE accounts SET password_hash = $2 WHERE email = $1 RETURNING profile_id AS "profileId"',
    [email, passwordHash],
  );
  return account?.profileId;
}
