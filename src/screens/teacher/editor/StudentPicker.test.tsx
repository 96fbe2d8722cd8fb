import { fireEvent, render, screen } from '@testing-library/react-native';

import { StudentPicker } from './StudentPicker';

const createStudents = (names) =>
  names.map((displayName, index) => ({
    displayName,
    studentId: `id${index}`,
    username: `user${index}`,
  }));

test('students with the same name are labelled with their usernames', () => {
  render(<StudentPicker students={createStudents(['Mia', 'Om', 'Om'])} selectedIds={[]} />);
  for (const name of ['Mia', 'Om (user1)', 'Om (user2)']) {
    expect(screen.getByRole('checkbox', { name })).toBeOnTheScreen();
  }
});

test('selecting a search result keeps the selected students that the search hides', () => {
  const students = createStudents(Array.from({ length: 300 }, (_, index) => `Student ${index}`));
  const onChange = jest.fn();
  render(<StudentPicker students={students} selectedIds={['id0']} onChange={onChange} />);
  fireEvent.changeText(screen.getByLabelText('Search students'), '299');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Student 299' }));
  expect(onChange).toHaveBeenCalledWith(['id0', 'id299']);
});
