import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp, wait } from '../../../../test/support/app/renderApp';

test('offers to join a batch when the read of the only batch is refused', async () => {
  const { server } = await renderApp('riya');
  fireEvent.press(screen.getByText('Leaderboard'));
  await wait(100);

  act(() => server.become({ refused: ['batches/b1'] }));

  expect(screen.getByRole('button', { name: 'Join a batch' })).toBeOnTheScreen();
});
