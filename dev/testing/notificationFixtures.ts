import type {TestUser} from './testUser';

/** Returns the user's notification events whose type starts with `typePrefix`, newest first. */
export async function listEvents(user: TestUser, typePrefix: string) {
  const {body} = await user.get('/notifications?limit=100');
  return body.items.map(({event}) => event).filter(({type}) => type.startsWith(typePrefix));
}
