// What only a phone does to the app, played through React Native's own events.

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import {
  AppState,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { launch, press, type, withStandIn } from './testing/phone';

const fake = withStandIn();
const onAndroid = Platform.OS === 'android';
const tick = (last) => fake.step({ quotes: [{ symbol: 'PTT', last, prevClose: 35 }] });
const limitBuy = { symbol: 'PTT', side: 'buy', type: 'limit', qty: 100, limitPrice: 34 };
const layOut = (element, width, height) =>
  fireEvent(element, 'layout', {
    persist() {},
    nativeEvent: { layout: { x: 0, y: 0, width, height } },
  });

beforeEach(async () => {
  Notifications.scheduleNotificationAsync.mockClear();
  await tick(35);
});

describe('an order that fills', () => {
  async function fillWith(permission) {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);
    const ann = await fake.newUser();
    await ann.post('/orders', limitBuy);
    await launch(ann, 'alerts');
    await screen.findByText('Follow a Master to get alerts');
    await tick(34);
  }

  test.each([
    ['nobody has been asked yet', { status: 'denied', canAskAgain: true }],
    ['notifications are denied', { status: 'denied', canAskAgain: false }],
  ])('shows a toast when %s', async (_state, permission) => {
    await fillWith(permission);
    expect(await screen.findByTestId('toast')).toHaveTextContent(/100 PTT/);
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('raises a notification when that is allowed', async () => {
    await fillWith({ status: 'granted' });
    await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  });
});

test('with a failing keychain, the app starts signed out and can still be signed in to', async () => {
  const reported = jest.spyOn(console, 'warn').mockImplementation();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('The keychain is locked'));
  SecureStore.setItemAsync.mockRejectedValueOnce(new Error('The keychain is locked'));
  await fake.anonymous.post('/auth/signup', { username: 'locked', password: 'long enough' });
  await launch();
  await press('Sign in or create account');
  await type('Username', 'locked');
  await type('Password', 'long enough');
  await press('Sign in');

  expect(await screen.findByLabelText('Display name')).toBeTruthy();
  expect(reported).toHaveBeenCalled();
  reported.mockRestore();
});

test('Back asks before it drops a changed ticket', async () => {
  await launch(await fake.newUser(), 'ticket/PTT?type=conditional');
  await type('Trigger price', '33.3');
  if (onAndroid) act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else await press('Back');
  await press('Keep editing');
  expect(screen.getByDisplayValue('33.3')).toBeTruthy();
});

test('what filled while the app was in the background shows on return', async () => {
  const become = (state) =>
    act(() => {
      AppState.currentState = state;
      for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
    });
  const ann = await fake.newUser();
  await ann.post('/orders', limitBuy);
  await launch(ann);
  expect(await screen.findByTestId('nav')).toHaveTextContent(/1,000,000/);
  become('background');
  await tick(34);
  become('active');
  await waitFor(() => expect(screen.getByTestId('nav')).toHaveTextContent(/999,950/));
});

test.each([
  ['the ticket', 'ticket/PTT', null, 'Place buy order'],
  ['a sheet', 'profile', /Change .*name/, 'Save'],
])(
  'the keyboard lifts the button of %s, and one tap still reaches it',
  async (_form, link, opener, button) => {
    await launch(await fake.newUser(), link);
    if (opener) await press(opener);
    await screen.findByRole('button', { name: button });
    const frame = screen
      .UNSAFE_getAllByType(KeyboardAvoidingView)
      .findLast((view) => within(view).queryByRole('button', { name: button }));
    const [lifted] = frame.children;
    layOut(lifted, 390, 844);
    const keyboard = { endCoordinates: { screenY: 544, height: 300 } };
    act(() =>
      DeviceEventEmitter.emit(onAndroid ? 'keyboardDidShow' : 'keyboardWillShow', keyboard),
    );

    await waitFor(() => expect(StyleSheet.flatten(lifted.props.style).paddingBottom).toBe(300));
    expect(frame.findAllByType(ScrollView)[0].props.keyboardShouldPersistTaps).toBe('handled');
  },
);

test('the date picker sets a tournament’s end, and a render does not open it again', async () => {
  const [day, end] = [new Date('2027-02-01T17:00:00Z'), new Date('2027-02-02T09:30:00Z')];
  await launch(fake.admin, 'admin/tournament');
  await press(/^End, /);
  await type('Name', 'February Cup');
  if (onAndroid) {
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    for (const picked of [day, end])
      act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, picked));
  } else {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, end);
  }
  await press('Save');
  await screen.findByText('Tournament saved');
  expect((await fake.admin.get('/tournaments')).body.items[0].endAt).toBe(end.toISOString());
});

describe('inside a scroll view', () => {
  /** Whether the element, once touched, keeps the gesture from the scroll view around it. */
  function grab(element, nativeEvent) {
    let blocksScrolling;
    act(() => void (blocksScrolling = element.props.onResponderGrant({ nativeEvent })));
    return blocksScrolling === true && element.props.onResponderTerminationRequest() === false;
  }
  const responderOf = (element) =>
    element.props.onResponderGrant ? element : responderOf(element.parent);

  test('a slider keeps its drag, and tells screen readers whole numbers', async () => {
    await launch(await fake.newUser(), 'strategy');
    await press('AI model', 'tab');
    const slider = await screen.findByRole('slider');
    layOut(responderOf(slider), 516, 44);
    expect(grab(responderOf(slider), { pageX: 113, locationX: 113 })).toBe(true);
    expect(screen.getByRole('slider')).toHaveAccessibilityValue({
      min: 0,
      max: 49,
      now: 10,
      text: '0.60',
    });
  });

  test('a chart lets the page scroll, while an order’s line keeps its drag', async () => {
    const ann = await fake.newUser();
    await ann.post('/orders', limitBuy);
    await launch(ann, 'ticker/PTT');
    const chart = await screen.findByTestId('price-chart');
    layOut(chart.parent, 340, 230);
    expect(grab(chart, { pageX: 50, locationX: 50 })).toBe(false);
    expect(screen.queryByText('Touch the chart to read prices')).toBeNull();
    act(() => chart.props.onResponderTerminate());
    expect(screen.getByText('Touch the chart to read prices')).toBeTruthy();

    const line = responderOf(await screen.findByText(/^Buy limit 34.00/));
    expect(grab(line, { pageY: 400 })).toBe(true);
    act(() => line.props.onResponderMove({ nativeEvent: { pageY: 370 } }));
    act(() => line.props.onResponderRelease());
    expect(screen.getByText(/Buy limit: move from 34.00/)).toBeTruthy();
  });
});
