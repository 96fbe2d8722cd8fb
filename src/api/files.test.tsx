import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { exportCsv, removeLeftoverFiles } from './files';
import { pickFile } from './pickFile';
import { exportPrintout, print } from './print';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const cards = { title: 'Login cards - 2/B "Stars"', html: '<p>mokabi47</p>' };

function fileAt(text, ...path) {
  const file = new File(...path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

const filesIn = (folder = Paths.cache) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry.name));

function pick(file, size = file.size) {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: 'class.csv', size }] });
  return pickFile();
}

/** Where each platform's picker leaves the app's copy. */
const pickedCopy = () =>
  Platform.OS === 'ios'
    ? fileAt('Om', 'file:///mock/tmp/app.sumbeam-Inbox', 'class.csv')
    : fileAt('Om', Paths.cache, 'DocumentPicker', 'a1.csv');

let shared;
beforeEach(() => {
  jest.useFakeTimers();
  getLocales.mockReturnValue([{ regionCode: 'IN' }]);
  printToFileAsync.mockImplementation(async ({ html }) =>
    fileAt(html, Paths.cache, 'Print', 'a1.pdf'),
  );
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    const file = new File(uri);
    shared = {
      name: decodeURI(file.name),
      mimeType,
      text: Buffer.from(await file.bytes()).toString(),
    };
  });
});

test('a picked file is read, and the copy of it deleted', async () => {
  const copy = pickedCopy();
  expect(await pick(copy)).toEqual({ fileName: 'class.csv', base64: 'T20=' });
  expect(getDocumentAsync).toHaveBeenCalledWith({
    copyToCacheDirectory: Platform.OS === 'android',
  });
  expect(copy.exists).toBe(false);
});

test('a file over 1 MB is refused on the device, and its copy deleted', async () => {
  const copy = pickedCopy();
  await expect(pick(copy, 1024 * 1024 + 1)).rejects.toMatchObject({ reason: 'file-too-large' });
  expect(copy.exists).toBe(false);
});

test("the teacher's own file is never deleted, and backing out picks nothing", async () => {
  const own = fileAt('Om', Paths.document, 'class.csv');
  await pick(own);
  expect(own.exists).toBe(true);

  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

test("printing uses the region's paper, and closing the dialog is no failure", async () => {
  expect(await print(cards)).toBe(true);
  expect(printAsync).toHaveBeenLastCalledWith({ html: cards.html, width: 595, height: 842 });

  getLocales.mockReturnValue([{ regionCode: 'US' }]);
  printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
  expect(await print(cards)).toBe(false);
  expect(printAsync).toHaveBeenLastCalledWith({ html: cards.html, width: 612, height: 792 });
});

test('a shared PDF has a readable name, and is then deleted', async () => {
  await exportPrintout(cards);
  expect(shared).toEqual({
    name: 'Login cards - 2 B Stars.pdf',
    mimeType: 'application/pdf',
    text: cards.html,
  });
  expect(filesIn()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  jest.advanceTimersByTime(60_000);
  expect(filesIn()).toEqual([]);
});

test('a share that fails leaves no PDF', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No app can take it'));
  await expect(exportPrintout(cards)).rejects.toThrow('No app');
  expect(filesIn()).toEqual([]);
});

test('a CSV file keeps its byte-order mark', async () => {
  await exportCsv('Gradebook', '\ufeffरिया');
  expect(shared).toEqual({ name: 'Gradebook.csv', mimeType: 'text/csv', text: '\ufeffरिया' });
  jest.runAllTimers();
});

test('the sweep at start removes what a crash left, and nothing else', () => {
  for (const folder of ['Print', 'DocumentPicker', 'Outgoing', 'Fonts']) {
    fileAt('', Paths.cache, folder, `${folder}.bin`);
  }
  removeLeftoverFiles();
  expect(filesIn()).toEqual(['Fonts.bin']);
});
