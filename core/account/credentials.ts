import * as z from 'zod/mini';

import { LINK_ANSWERS } from './protocol';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;

/** One plain address: no display name, list or line break. */
const EMAIL_FORMAT = /^[\w.!#$%&'*+/=?^`{|}~-]+@([a-z\d-]+\.)+[a-z][a-z\d-]+$/;

const NO_EMAIL = 'Enter your e-mail address.';
const NO_PASSWORD = 'Enter your password.';

/** An address as typed or pasted becomes one spelling: no outer spaces, invisible marks or capitals. */
export const emailSchema = z.string(NO_EMAIL).check(
  z.overwrite((text) => text.replace(/[\u200b-\u200f\u202a-\u202e\u2060]/g, '')),
  z.normalize('NFKC'),
  z.trim(),
  z.toLowerCase(),
  z.minLength(1, { error: NO_EMAIL, abort: true }),
  z.maxLength(MAX_EMAIL_LENGTH, { error: 'That e-mail address is too long.', abort: true }),
  z.regex(EMAIL_FORMAT, 'Enter an address like name@example.com.'),
);

/** Spaces count. An accent matches however the keyboard encodes it. */
const typedPassword = z
  .string(NO_PASSWORD)
  .check(
    z.normalize('NFKC'),
    z.minLength(1, { error: NO_PASSWORD, abort: true }),
    z.maxLength(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
  );

const chosenPassword = typedPassword.check(
  z.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
);

export const loginSchema = z.object({ email: emailSchema, password: typedPassword });
export const registerSchema = z.object({ email: emailSchema, password: chosenPassword });
export const linkRequestSchema = z.object({ email: emailSchema });
export const newPasswordSchema = z.object({
  password: chosenPassword,
  currentPassword: z.optional(typedPassword),
});
export const linkUseSchema = z.object({
  token: z.string(),
  answer: z.optional(z.enum(LINK_ANSWERS)),
  password: z.optional(typedPassword),
  signedInWith: z.optional(z.string()),
});

export type Credentials = Readonly<z.infer<typeof loginSchema>>;
