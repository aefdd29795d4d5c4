import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { launch, press, withStandIn } from './testing/phone';

const mockWrite = jest.fn();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...path) => ({ uri: path.join('/'), create() {}, write: mockWrite })),
}));

const fake = withStandIn();

test('the export goes to the share sheet, and a full phone says so', async () => {
  const ann = await fake.newUser();
  await ann.post('/orders', { symbol: 'PTT', side: 'buy', type: 'market', qty: 100, note: 'งบดี' });
  await fake.step();
  await launch(ann, 'performance');

  mockWrite.mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await press(/Export all fills/);
  await screen.findByText(/could not be saved/);

  await press(/Export all fills/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  expect(shareAsync.mock.calls[0][0]).toBe('file:///cache/tamtrade-fills.csv');
  expect(mockWrite).toHaveBeenLastCalledWith(expect.stringMatching(/^\uFEFFat,.*,งบดี,/s));
});
