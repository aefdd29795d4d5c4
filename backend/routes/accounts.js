import { Refusal } from '../../rules/refusal.js';
import {
  changePasswordBody,
  createProfileBody,
  resetPasswordBody,
  signInBody,
  signUpBody,
  updateProfileBody,
} from '../../rules/requests/accounts.js';
import { idempotencyKeyOf } from '../../rules/requests/orders.js';
import { signIn, signUp } from '../services/accounts/accounts.js';
import { changePassword, resetPassword } from '../services/accounts/passwordChanges.js';
import { createProfile, readProfile, updateProfile } from '../services/accounts/profiles.js';
import { closeSession } from '../services/accounts/sessions.js';

export default [
  {
    method: 'post',
    path: '/auth/signup',
    access: 'public',
    limits: ['signUps'],
    summary: 'Create an account and sign in',
    body: signUpBody,
    handle: (ctx, { body, headers }) => signUp(ctx, body, idempotencyKeyOf(headers)),
  },
  {
    method: 'post',
    path: '/auth/signin',
    access: 'public',
    limits: ['guessingAddress', 'guesses'],
    secret: true,
    summary: 'Sign in',
    body: signInBody,
    status: 200,
    handle: (ctx, { body, isSuspect }) => signIn(ctx, body, { isSuspect }),
  },
  {
    method: 'post',
    path: '/auth/signout',
    access: 'account',
    summary: 'Revoke this token',
    status: 200,
    handle: (ctx, { user }) => closeSession(ctx, user.id, user.sessionId),
  },
  {
    method: 'post',
    path: '/auth/password',
    access: 'account',
    limits: ['heavy', 'guesses'],
    secret: true,
    summary: 'Change the password, revoke every token and get a new one',
    body: changePasswordBody,
    status: 200,
    handle: (ctx, { user, body }) => changePassword(ctx, user.id, body),
  },
  {
    method: 'post',
    path: '/auth/reset',
    access: 'public',
    // No limit: a code of 60 bits cannot be guessed, and junk calls must not block the real one.
    secret: true,
    summary: "Set a new password with an admin's one-time code, and sign in",
    body: resetPasswordBody,
    status: 200,
    handle: (ctx, { body }) => resetPassword(ctx, body),
  },
  {
    method: 'post',
    path: '/profile',
    access: 'account',
    summary: 'Create the profile and its portfolio',
    body: createProfileBody,
    handle: (ctx, { user, body }) => createProfile(ctx, user.id, body),
  },
  {
    method: 'get',
    path: '/profile',
    access: 'account',
    summary: 'Your profile',
    async handle(ctx, { user }) {
      const profile = await readProfile(ctx, user.id);
      if (!profile) throw new Refusal('profileRequired', { status: 404 });
      return profile;
    },
  },
  {
    method: 'patch',
    path: '/profile',
    access: 'user',
    summary: 'Change your name, language or bio, or opt in or out of being a Master',
    body: updateProfileBody,
    handle: (ctx, { user, body }) => updateProfile(ctx, user.id, body),
  },
];
