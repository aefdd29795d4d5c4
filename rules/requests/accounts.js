import { z } from 'zod';
import { BIO_MAX, cleanName, nameKeyOf, nameProblem } from '../displayName.js';
import { STYLES } from '../masters/bots/styles.js';
import { plainText } from './fields.js';

// bcrypt ignores whatever follows the first 72 bytes.
const PASSWORD_MAX_BYTES = 72;

export const fitsBcrypt = (password) =>
  new TextEncoder().encode(password).length <= PASSWORD_MAX_BYTES;

export const typedUsername = z.string().trim().toLowerCase().max(200);
const typedSecret = z.string().max(1000);

const newPassword = z
  .string()
  .refine((password) => [...password].length >= 8, 'passwordTooShort')
  .refine(fitsBcrypt, 'passwordTooLong')
  .meta({ minLength: 8, description: `At most ${PASSWORD_MAX_BYTES} bytes of UTF-8` });

// A bot's profile holds only its English name.
const THAI_BOT_NAMES = Object.values(STYLES).map(({ names }) => nameKeyOf(names.th));

const displayName = z
  .string()
  .meta({ description: '3 to 20 characters, unique' })
  .transform(cleanName)
  .superRefine((name, context) => {
    const problem = nameProblem(name);
    if (problem) context.addIssue(problem);
    else if (THAI_BOT_NAMES.includes(nameKeyOf(name))) context.addIssue('displayNameReserved');
  });

const locale = z.enum(['th', 'en']);

export const signUpBody = z.object({
  username: typedUsername.regex(/^[a-z0-9._-]{3,32}$/, 'usernameForm'),
  password: newPassword,
});

/** Holds neither field to the sign-up rules: whatever does not match is simply a failed sign-in. */
export const signInBody = z.object({ username: typedUsername, password: typedSecret });

export const changePasswordBody = z.object({ currentPassword: typedSecret, newPassword });

export const resetPasswordBody = z.object({
  username: typedUsername,
  code: typedSecret,
  newPassword,
});

export const createProfileBody = z.object({ displayName, locale });

export const updateProfileBody = z
  .object({ displayName, locale, bio: plainText(BIO_MAX), isMaster: z.boolean() })
  .partial();
