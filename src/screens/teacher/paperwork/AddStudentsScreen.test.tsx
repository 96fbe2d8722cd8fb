import { fireEvent, screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';

import { renderApp, wait } from '../../../../test/support/app/renderApp';
import { Failure } from '../../../api/failure';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

async function press(name) {
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
  await wait(500);
}

test('an import that stops part-way shows its cards, carries on, and prints them all', async () => {
  const { server } = await renderApp('meera@example.com');
  const names = Array.from({ length: 21 }, (_, at) => `Child ${at}`);
  const sent = (wanted) =>
    server.calls.filter(({ name }) => name === wanted).map(({ request }) => request);
  server.replies.previewRoster = ({ source }) => ({
    students: source.text.split('\n').map((displayName) => ({ displayName })),
    skipped: [],
    sheets: [],
    readings: [],
  });
  server.replies.importStudents = ({ students }) => {
    if (sent('importStudents').length === 2) throw new Failure('offline');
    const card = ({ displayName }) => ({
      displayName,
      username: displayName.replace(' ', ''),
      password: 'mokabi47',
    });
    return { cards: students.map(card) };
  };

  await press(/Level 2/);
  await press(/Add students/);
  fireEvent.changeText(screen.getByLabelText('Names'), names.join('\n'));
  await press('Check the list');
  await press('Add 21 students');
  expect(screen.getByText(/Stopped at 20 of 21/)).toBeOnTheScreen();

  await press('Try again');
  expect(screen.getByText('21 cards ready')).toBeOnTheScreen();
  expect(sent('importStudents').map(({ students }) => students.length)).toEqual([20, 1, 1]);
  expect(sent('confirmCards').map(({ usernames }) => usernames.length)).toEqual([20, 21]);

  await press('Print login cards');
  expect(printAsync.mock.lastCall[0].html.match(/mokabi47/g)).toHaveLength(21);
  expect(screen.getByRole('button', { name: 'Share login cards' })).toBeOnTheScreen();
});
