import * as fc from 'fast-check';

import { emailSchema, loginSchema, registerSchema } from '@/core/account/credentials';

const messages = (result) => result.error?.issues.map((issue) => issue.message);

test.each([
  ' ada@example.com ',
  'ADA@Example.Com',
  'ada@example.com\u00a0',
  '\u202aada@example.com\u200b',
  'ａｄａ＠example.com',
])('%j is the same address', (typed) => expect(emailSchema.parse(typed)).toBe('ada@example.com'));

test.each([
  ['  ', 'Enter your e-mail address.'],
  ['ada', 'Enter an address like name@example.com.'],
  ['ada@example', 'Enter an address like name@example.com.'],
  ['ada @example.com', 'Enter an address like name@example.com.'],
  [`${'a'.repeat(250)}@example.com`, 'That e-mail address is too long.'],
])('the address %j gets one message', (typed, message) => {
  expect(messages(emailSchema.safeParse(typed))).toEqual([message]);
});

test('the server reads an address as the form did', () => {
  fc.assert(
    fc.property(fc.emailAddress(), (address) => {
      const once = emailSchema.parse(` ${address.toUpperCase()}`);
      expect([once, emailSchema.parse(once)]).toEqual([address, address]);
    }),
    { seed: 6 },
  );
});

test('a password keeps its spaces and capitals, and an accent has one form', () => {
  expect(registerSchema.parse({ email: 'ada@example.com', password: ' Cafe\u0301 noir ' }).password).toBe(
    ' Caf\u00e9 noir ',
  );
});

test('the shortest length applies when choosing a password, not when signing in', () => {
  const typed = (password) => ({ email: 'ada@example.com', password });
  expect(messages(registerSchema.safeParse(typed('short')))).toEqual(['Use at least 8 characters.']);
  expect(messages(registerSchema.safeParse(typed('')))).toEqual(['Enter your password.']);
  expect(messages(loginSchema.safeParse(typed('x'.repeat(201))))).toEqual(['Use at most 200 characters.']);
  expect(loginSchema.safeParse(typed('short')).success).toBe(true);
});
