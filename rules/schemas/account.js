import * as v from 'valibot';
import { countCharacters } from '../basics/text.js';
import { atMostCharacters, keyword, optional, text } from './fields.js';

export const SIGN_IN_CODE_DIGITS = 6;

const NOT_AN_EMAIL = 'Enter an email like name@example.com.';

const email = keyword(
  NOT_AN_EMAIL,
  v.maxLength(254, NOT_AN_EMAIL),
  v.rfcEmail(NOT_AN_EMAIL),
  v.regex(/@.+\../, NOT_AN_EMAIL),
);

const passwordThat = (rule) =>
  v.pipe(v.string('Enter your password.'), atMostCharacters(200), v.normalize('NFKC'), rule);

const TOO_SHORT = 'Use at least 8 characters.';
const isLongEnough = (password) => countCharacters(password) >= 8;

export const displayName = text(50, 'Enter your name.');

export const signUpSchema = v.object({
  displayName,
  email,
  password: passwordThat(v.check(isLongEnough, TOO_SHORT)),
});

export const signInSchema = v.object({
  email,
  password: passwordThat(v.nonEmpty('Enter your password.')),
});

export const refreshSchema = v.object({ refreshToken: optional(text(200), '') });

export const codeRequestSchema = v.object({ email });

export const codeSignInSchema = v.object({
  email,
  code: v.pipe(
    v.string('Enter the code.'),
    v.normalize('NFKC'),
    v.transform((code) => code.replace(/[\s-]/g, '')),
    v.regex(
      new RegExp(`^\\d{${SIGN_IN_CODE_DIGITS}}$`),
      `The code has ${SIGN_IN_CODE_DIGITS} digits.`,
    ),
  ),
  // Empty keeps the password that she has.
  newPassword: optional(
    passwordThat(v.check((password) => password === '' || isLongEnough(password), TOO_SHORT)),
    '',
  ),
});
