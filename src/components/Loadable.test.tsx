import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { Loadable } from './Loadable';
import { Text } from './Text';

async function show(status, data) {
  const source = {
    status,
    data,
    updatedAt: new Date('2027-01-07T18:05').getTime(),
    retry: jest.fn(),
  };
  await renderAsync(<Loadable source={source}>{(name) => <Text>{name}</Text>}</Loadable>);
  return source;
}

test('stored data is shown offline, with its age', async () => {
  await show('offline', 'Level 2');
  expect(screen.getByText('Level 2')).toBeOnTheScreen();
  expect(screen.getByText('Offline. Last updated Thu 7 Jan, 6:05 pm.')).toBeOnTheScreen();
});

test('refused data is never shown', async () => {
  await show('refused', 'Level 2');
  expect(screen.queryByText('Level 2')).toBeNull();
  expect(screen.getByText('You can’t see this')).toBeOnTheScreen();
});

test.each(['offline', 'failed'])('with nothing stored, %s offers another try', async (status) => {
  const { retry } = await show(status, undefined);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(retry).toHaveBeenCalledTimes(1);
});
