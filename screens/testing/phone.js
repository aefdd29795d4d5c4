import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Provider } from 'react-redux';
import App from '../../App';
import { spawnFake } from '../../fake/spawnFake';
// Compiled here, so that no test's patience is spent on it.
import '../../navigation/laterScreens';
import { client, TIMEOUT_MS } from '../../services/client';
import i18n from '../../services/i18n';
import { tokenStore } from '../../services/tokenStore';
import { connectionRestored } from '../../store/connection';
import { sessionEnded } from '../../store/session';

configure({ asyncUtilTimeout: 30_000 });

const stores = [];

/** Starts the whole app, as after a tap on its icon or on a `tamtrade://` link. */
export async function launch(user, link) {
  if (user) await tokenStore.write(user.token);
  Linking.getInitialURL.mockResolvedValue(link ? `tamtrade://${link}` : null);
  render(<App />);
  stores.push(screen.UNSAFE_getByType(Provider).props.store);
  // Answers come over real HTTP at any moment, so updates cannot all be inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

export const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Gives this file's tests a stand-in server and a clean phone, and fails them on any warning. */
export function withStandIn(options) {
  const fake = {};
  let complaints;

  beforeAll(async () => {
    Object.assign(fake, await spawnFake(options));
    Object.assign(client.defaults, { baseURL: `${fake.url}/api`, proxy: false });
  });

  beforeEach(async () => {
    client.defaults.timeout = TIMEOUT_MS;
    await Promise.all([AsyncStorage.clear(), i18n.changeLanguage('en'), fake.setSwitches()]);
    complaints = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockClear());
  });

  afterEach(() => {
    // Signing out ends every poll and timer that the store holds.
    for (const store of stores.splice(0)) {
      store.dispatch(connectionRestored());
      store.dispatch(sessionEnded());
    }
    expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  afterAll(() => fake.stop());
  return fake;
}
