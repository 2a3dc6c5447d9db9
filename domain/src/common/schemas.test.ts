import {createTextSchema, dateSchema} from './schemas';

it('collapses whitespace in text', () => {
  expect(createTextSchema(1, 40).parse('  Ana \n Ribeiro 🎾 ')).toBe('Ana Ribeiro 🎾');
});

it.each(['', '   ', 'a\u0000b', 'a\ud800', 'x'.repeat(41)])('rejects the text %j', text => {
  expect(createTextSchema(1, 40).safeParse(text).success).toBe(false);
});

it.each(['2026-02-30', '2026-13-01', '1969-12-31', '1/3/2026'])('rejects the date %s', date => {
  expect(dateSchema.safeParse(date).success).toBe(false);
});
