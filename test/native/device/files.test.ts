import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from '@/device/files';
import { contentsByUri } from '../../support/fakes/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../../support/fakes/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const CSV_FILE = { name: 'Flat.csv', mimeType: 'text/csv', text: 'a,b' };
const PDF_FILE = { name: 'Flat.pdf', html: '<p>Report</p>' };

let sharedFile;

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  contentsByUri.clear();
  shareAsync.mockImplementation(async (uri) => {
    sharedFile = { name: uri.split('/').at(-1), content: contentsByUri.get(uri) };
  });
  printToFileAsync.mockImplementation(async ({ html }) => {
    const uri = 'file:///cache/Print/generated.pdf';
    contentsByUri.set(uri, html);
    return { uri };
  });
});

test('shares text under the given name', async () => {
  await files.shareText(CSV_FILE);
  expect(sharedFile).toEqual({ name: CSV_FILE.name, content: CSV_FILE.text });
});

test('shares a PDF under the given name', async () => {
  await files.sharePdf(PDF_FILE);
  expect(sharedFile).toEqual({ name: PDF_FILE.name, content: PDF_FILE.html });
});

test('deletes the file after sharing on iOS', async () => {
  await files.sharePdf(PDF_FILE);
  expect(contentsByUri.size).toBe(0);
});

test('deletes the file when sharing fails', async () => {
  shareAsync.mockRejectedValue(new Error('Share failed'));
  await expect(files.shareText(CSV_FILE)).rejects.toThrow();
  expect(contentsByUri.size).toBe(0);
});

test.each([
  [4, 1],
  [5, 0],
])('%i minutes after sharing on Android, the file count is %i', async (minutes, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await files.shareText(CSV_FILE);
  jest.advanceTimersByTime(minutes * 60_000);
  expect(contentsByUri.size).toBe(expected);
});

test("clearTemporary deletes the app's and the libraries' copies", async () => {
  for (const directory of ['Outbox', 'Print', 'DocumentPicker'])
    contentsByUri.set(`file:///cache/${directory}/file`, '');
  await files.clearTemporary();
  expect(contentsByUri.size).toBe(0);
});

test('pick reads the chosen file', async () => {
  contentsByUri.set('content://backup', 'text');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'content://backup', size: 4 }],
  });
  expect(await (await files.pick()).text()).toBe('text');
});

test('pick returns null when canceled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pick()).toBeNull();
});
