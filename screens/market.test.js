import { screen, within } from '@testing-library/react-native';
import FlashingPrice from '../components/market/FlashingPrice';
import { launch, press, withStandIn } from './testing/phone';

// Every row draws one price, so counting these counts the rows that render.
jest.mock('../components/market/FlashingPrice', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../components/market/FlashingPrice').default),
}));

const fake = withStandIn();

test('a tick renders again only the rows whose figures changed', async () => {
  await launch(await fake.newUser(), 'market');
  const row = within(await screen.findByTestId('quote-AOT'));
  // One poll later, the sparklines and the watchlist are in too.
  await fake.step({ quotes: [{ symbol: 'AOT', last: 67 }] });
  await row.findByText('67.00');
  expect(screen.getAllByTestId(/^quote-/).length).toBeGreaterThan(5);

  FlashingPrice.mockClear();
  await fake.step({
    quotes: [
      { symbol: 'AOT', last: 68 },
      { symbol: 'BBL', last: 188, bidVol: 12_300 },
    ],
  });
  await row.findByText('68.00');
  expect(FlashingPrice.mock.calls.map(([props]) => props.symbol)).toEqual(['AOT']);
});

test('Ticker Detail explains its terms in place', async () => {
  await launch(await fake.newUser(), 'ticker/ptt');
  await press(/One board lot/);
  expect(await screen.findByText(/board lots of 100 shares/)).toBeOnTheScreen();
});

test('a link to an unknown symbol leads back to Market', async () => {
  await launch(await fake.newUser(), 'ticker/nope');
  await press('Open Market');
  expect(await screen.findByTestId('quote-AOT')).toBeOnTheScreen();
});
