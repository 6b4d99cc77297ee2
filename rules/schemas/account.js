import * as v from 'valibot';
import { MAX_ACCOUNTS_ON_DEVICE } from '../accounts.js';
import { countCharacters } from '../basics/text.js';
import { atMostCharacters, keyword, listUpTo, optional, syncCursor, text, uuid } from './fields.js';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;

export const DELETE_WORD = 'DELETE';

const NOT_AN_EMAIL = 'Enter an email like name@example.com.';

const email = keyword(
  NOT_AN_EMAIL,
  v.maxLength(254, NOT_AN_EMAIL),
  v.rfcEmail(NOT_AN_EMAIL),
  v.regex(/@.+\../, NOT_AN_EMAIL),
);

const passwordThat = (...rules) =>
  v.pipe(v.string('Enter your password.'), atMostCharacters(200), v.normalize('NFKC'), ...rules);

const TOO_SHORT = 'Use at least 8 characters.';
const isLongEnough = (password) => countCharacters(password) >= 8;

const currentPassword = passwordThat(v.nonEmpty('Enter your password.'));
const chosenPassword = passwordThat(v.check(isLongEnough, TOO_SHORT));

export const displayName = text(50, 'Enter your name.');

export const signUpSchema = v.object({
  displayName,
  email,
  password: chosenPassword,
});

export const signInSchema = v.object({
  email,
  password: currentPassword,
});

export const refreshSchema = v.object({ refreshToken: optional(text(200), '') });

export const codeRequestSchema = v.object({ email });

const code = v.pipe(
  v.string('Enter the code.'),
  v.normalize('NFKC'),
  v.transform((typed) => typed.replace(/[\s-]/g, '')),
  v.regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `The code has ${CODE_DIGITS} digits.`),
);

export const codeSignInSchema = v.object({
  email,
  code,
  // Empty sets no new password.
  newPassword: optional(
    passwordThat(v.check((password) => password === '' || isLongEnough(password), TOO_SHORT)),
    '',
  ),
  deviceMarks: optional(listUpTo(MAX_ACCOUNTS_ON_DEVICE, text(40)), []),
});

/** The password is needed only to leave an address that she has confirmed. */
export const emailChangeSchema = v.object({
  email,
  password: optional(passwordThat(), ''),
});

export const codeSchema = v.object({ code });

export const emailProofSchema = v.object({ email, code });

export const passwordChangeSchema = v.object({
  password: currentPassword,
  newPassword: chosenPassword,
});

export const passwordResetSchema = v.object({ email, code, newPassword: chosenPassword });

const TYPE_THE_WORD = `Type ${DELETE_WORD} to confirm.`;

export const deletionSchema = v.object({
  word: keyword(TYPE_THE_WORD, v.value(DELETE_WORD.toLowerCase(), TYPE_THE_WORD)),
});

export const leftoversSchema = v.object({
  accounts: listUpTo(MAX_ACCOUNTS_ON_DEVICE, v.object({ memberId: uuid, cursor: syncCursor })),
});
