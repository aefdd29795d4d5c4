import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { searchPatternOf } from '../../rules/foldText.js';
import { STYLES } from '../../rules/masters/bots/styles.js';
import { up as foldNames } from '../migrations/002e-accounts.js';
import { Account } from '../models/Account.js';
import { Portfolio } from '../models/Portfolio.js';
import { Profile } from '../models/Profile.js';
import { issueResetCode } from '../services/accounts/passwordChanges.js';
import { bodyOf, startTestBackend } from './support/index.js';

let api;
before(async () => (api = await startTestBackend()));
after(() => api.stop());

const password = 'ลับสุดยอด 123';
const signUp = (username, secret = password) =>
  api.anonymous.post('/auth/signup', { username, password: secret });
const signIn = (username, secret = password) =>
  api.anonymous.post('/auth/signin', { username, password: secret });
const refusalOf = ({ status, body }) => [status, body.code, body.field];

test('check 1: a new account has NAV 1,000,000 and no orders, also after a restart', async () => {
  const { status, body } = await signUp('malee');
  assert.deepEqual([status, body.profile], [201, null]);
  const malee = api.client(body.token);
  assert.equal((await malee.get('/profile')).status, 404);
  assert.equal((await malee.get('/portfolio')).body.code, 'profileRequired');

  const profile = bodyOf(await malee.post('/profile', { displayName: ' มาลี ', locale: 'th' }));
  const { displayName, locale, role, isMaster, masterSince, suspended, points } = profile;
  assert.deepEqual(
    [displayName, locale, role, isMaster, masterSince, suspended, points],
    ['มาลี', 'th', 'user', false, null, false, 0],
  );

  await api.restart();
  assert.equal(bodyOf(await malee.get('/portfolio')).nav, 1_000_000);
  assert.deepEqual(bodyOf(await malee.get('/orders')), { items: [], next: null });
  assert.deepEqual(bodyOf(await signIn('malee')).profile, profile);
});

test('a username is the same in any letter case and with spaces around it', async () => {
  bodyOf(await signUp(' Som.Chai '));
  assert.equal((await signIn('SOM.CHAI  ')).status, 200);
  assert.deepEqual(refusalOf(await signUp('som.chai')), [409, 'usernameTaken', 'username']);
});

test('sign-up names the field that breaks its rules', async () => {
  for (const username of ['ab', 'a'.repeat(33), 'two words', 'สมชาย']) {
    assert.deepEqual(refusalOf(await signUp(username)), [400, 'usernameForm', 'username']);
  }
  assert.deepEqual(refusalOf(await signUp('nok', '1234567')), [
    400,
    'passwordTooShort',
    'password',
  ]);
  assert.deepEqual(refusalOf(await signUp('nok', 'ก'.repeat(25))), [
    400,
    'passwordTooLong',
    'password',
  ]);
  assert.equal(await Account.exists({ username: 'nok' }), null);
});

test('a wrong password, an unknown name and a password with a tail fail alike', async () => {
  const longest = 'x'.repeat(72);
  bodyOf(await signUp('lek', longest));
  for (const attempt of [
    ['lek', 'short'],
    ['nobody', longest],
    ['lek', `${longest}y`],
  ]) {
    const { status, body } = await signIn(...attempt);
    assert.equal(status, 401);
    assert.deepEqual(body, { code: 'signInFailed', message: 'Sign-in failed, try again' });
  }
});

test('a profile sent several times at once is created once', async () => {
  const client = api.client(bodyOf(await signUp('twice')).token);
  const before = await Portfolio.countDocuments();
  const answers = await Promise.all(
    ['One', 'Two', 'Three'].map((displayName) =>
      client.post('/profile', { displayName, locale: 'en' }),
    ),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409, 409]);
  assert.equal(await Portfolio.countDocuments(), before + 1);
});

test('a name that only looks different is taken, and the refusal changes nothing', async () => {
  await api.newUser({ displayName: 'Bull Run' });
  const ann = await api.newUser();
  const unchanged = bodyOf(await ann.get('/profile'));
  const refused = await ann.patch('/profile', {
    displayName: 'ＢＵＬＬ R\u200bun',
    locale: 'th',
    isMaster: true,
  });
  assert.deepEqual(refusalOf(refused), [409, 'displayNameTaken', 'displayName']);
  assert.deepEqual(bodyOf(await ann.get('/profile')), unchanged);
});

test('a change keeps the fields that it does not name, and opting in early makes no Master', async () => {
  const ann = await api.newUser({ locale: 'th' });
  bodyOf(await ann.patch('/profile', { displayName: 'Early Bird' }));
  const profile = bodyOf(await ann.patch('/profile', { isMaster: true }));
  const { displayName, locale, optedIn, isMaster } = profile;
  assert.deepEqual([displayName, locale, optedIn, isMaster], ['Early Bird', 'th', true, false]);
});

test('a refusal is in the language of Accept-Language, else of the profile, else English', async () => {
  const thai = await api.newUser({ locale: 'th' });
  const messageFor = async (language) =>
    (await thai.patch('/profile', { displayName: 'x' }, { 'accept-language': language })).body
      .message;
  assert.equal(await messageFor('fr, en-GB;q=0.8, th;q=0.5'), 'Use 3–20 characters');
  assert.equal(await messageFor('fr'), 'ชื่อต้องยาว 3–20 ตัวอักษร');
  bodyOf(await thai.patch('/profile', { locale: 'en' }));
  assert.equal(await messageFor('*'), 'Use 3–20 characters');
  assert.equal((await api.anonymous.get('/profile')).body.message, 'Please sign in again');
});

test('signing out revokes that token and no other', async () => {
  const phone = await api.newUser();
  const laptop = api.client(bodyOf(await signIn(phone.username, phone.password)).token);
  bodyOf(await phone.get('/portfolio'));
  bodyOf(await phone.post('/auth/signout'));
  assert.equal((await phone.get('/portfolio')).status, 401);
  assert.equal((await laptop.get('/portfolio')).status, 200);
});

test('a password change needs the old password, and revokes every earlier token', async () => {
  const ann = await api.newUser();
  const change = (currentPassword) =>
    ann.post('/auth/password', { currentPassword, newPassword: password });
  assert.deepEqual(refusalOf(await change('a guess')), [400, 'passwordWrong', 'currentPassword']);
  const { token } = bodyOf(await change(ann.password));
  assert.equal((await ann.get('/portfolio')).status, 401);
  assert.equal((await api.client(token).get('/portfolio')).status, 200);
  assert.equal((await signIn(ann.username, ann.password)).status, 401);
  assert.equal((await signIn(ann.username)).status, 200);
});

test('a reset code works once, for its own account, within its hour, however it is typed', async () => {
  const [ann, bob] = [await api.newUser(), await api.newUser()];
  const reset = ({ username }, code) =>
    api.anonymous.post('/auth/reset', { username, code, newPassword: password });
  const wrong = [400, 'resetCodeWrong', 'code'];

  const { code } = await issueResetCode(ann.id);
  assert.deepEqual(refusalOf(await reset(bob, code)), wrong);
  assert.equal(
    bodyOf(await reset(ann, ` ${code.toLowerCase().replaceAll('-', '')} `)).profile.id,
    ann.id,
  );
  assert.equal((await ann.get('/portfolio')).status, 401);
  assert.equal((await signIn(ann.username)).status, 200);
  assert.deepEqual(refusalOf(await reset(ann, code)), wrong);

  const late = await issueResetCode(bob.id);
  await Account.updateOne({ _id: bob.id }, { resetCodeExpiresAt: new Date(Date.now() - 1) });
  assert.deepEqual(refusalOf(await reset(bob, late.code)), wrong);
});

test('nobody can pass for a simulated Master by its Thai name', async () => {
  const displayName = Object.values(STYLES)[0].names.th;
  const { body } = await (await api.newUser()).patch('/profile', { displayName });
  assert.equal(body.code, 'displayNameReserved');
});

test('a bio is plain text on one line, at most 160 characters, and a blank one clears it', async () => {
  const ann = await api.newUser();
  const save = (bio) => ann.patch('/profile', { bio });
  assert.equal((await save(' <b>ถือยาว</b>\n\u202eปันผล ')).body.bio, '<b>ถือยาว</b> ปันผล');
  assert.equal((await save('🐂'.repeat(160))).status, 200);
  const { status, body } = await save('a'.repeat(161));
  assert.deepEqual([status, body.field, body.message], [400, 'bio', 'Too long: at most 160']);
  assert.equal((await ann.patch('/profile', { locale: 'en' })).body.bio, '🐂'.repeat(160));
  assert.equal((await save(' ')).body.bio, null);
});

test('upgrading keeps look-alike names that were accepted, and admits no further one', async () => {
  const names = ['Old  Bull', 'Old   Bull'];
  const users = [await api.newUser(), await api.newUser()];
  for (const [place, displayName] of names.entries()) {
    const nameKey = displayName.toLowerCase();
    await Profile.updateOne({ _id: users[place].id }, { displayName, nameKey });
  }
  for (let run = 0; run < 2; run += 1) await foldNames(Profile.db.db);
  const found = await Profile.find({ nameKey: searchPatternOf('oldbull') }).sort('_id');
  assert.deepEqual(
    found.map(({ displayName }) => displayName),
    names,
  );
  const third = await (await api.newUser()).patch('/profile', { displayName: 'old bull' });
  assert.equal(third.body.code, 'displayNameTaken');
});
