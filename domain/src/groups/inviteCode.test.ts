import {inviteSchema} from './inviteCode';

it.each([
  'K7QM4XPD',
  ' k7qm 4xpd\n',
  'K7QM-4XPD',
  'k7qm–4xpd',
  'Join us at tramline://invite/K7QM4XPD',
])('parses the code %j', code => {
  expect(inviteSchema.parse({code})).toEqual({code: 'K7QM4XPD'});
});

it.each(['', 'K7QM4XP', 'K7QM4XPD2', 'K7QM4XP\u0000', 12345678])('rejects the code %j', code => {
  expect(inviteSchema.safeParse({code}).success).toBe(false);
});
