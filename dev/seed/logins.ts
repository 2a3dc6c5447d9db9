import type {Credentials} from '@tramline/domain';

/** Every seeded player signs in with this password. */
export const SEED_PASSWORD = 'tramline1';

export const TEST_LOGIN: Credentials = {email: 'ana@example.com', password: SEED_PASSWORD};
