import { fireEvent, screen } from '@testing-library/react-native';

import { smallClass } from '../../../../test/support/app/documents';
import { renderApp, wait } from '../../../../test/support/app/renderApp';
import { noMastery } from '../../../domain/mastery/mastery';

test('weak spots are the weak formulas that the batch has been taught', async () => {
  const documents = {
    'batches/b1': { ...smallClass()['batches/b1'], taught: ['small+4', 'small+3'] },
    'users/s1/mastery/current': { mastery: { ...noMastery, weak: ['big+9', 'small+4'] } },
  };
  await renderApp('riya', { documents });
  for (const text of ['Practice', 'Work on my weak spots']) {
    fireEvent.press(screen.getByText(text));
    await wait(100);
  }
  expect(screen.getByTestId('lead-in')).toHaveTextContent('3');
  expect(screen.getByText(/rows · Small friend \+4$/)).toBeOnTheScreen();
});
