import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launch, press, withStandIn } from './testing/phone';

const fake = withStandIn();
const tap = async (testID) => fireEvent.press(await screen.findByTestId(testID));

test('a lesson opens from a link, survives a restart, and leaves only its mark on the account', async () => {
  const ann = await fake.newUser();
  await launch(ann, 'practice/limit-order');
  await screen.findByTestId('spot-ticker-buy');
  await tap('coach-fill');
  await press('Place buy order');
  await screen.findByText(/waits for its price/);
  await waitFor(() => expect(screen.getByLabelText('Skip to the next news or fill')).toBeEnabled());
  await press('Skip to the next news or fill');
  await screen.findByText(/Buy 2,000 AOT filled at/);
  const pausedAt = screen.getByTestId('practice-clock').props.children;

  await act(async () => screen.unmount());
  await launch(ann, 'practice');
  fireEvent.press(await screen.findByText('Resume: Name your price'));
  await screen.findByTestId('practice-bar');
  expect(screen.getByTestId('practice-clock')).toHaveTextContent(pausedAt);

  await press('Speed');
  await press('Jump to the end');
  await screen.findByText('Well decided!');
  const lessons = async () => (await ann.get('/profile')).body.lessons;
  await waitFor(async () => expect(await lessons()).toEqual({ 'limit-order': 'passed' }));
  expect((await ann.get('/orders')).body.items).toEqual([]);
});
