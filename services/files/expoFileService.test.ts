import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { expoFileService } from '@/services/files/expoFileService';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareText(content) {
  await expoFileService.shareFile({ name: 'bills.csv', mimeType: 'text/csv', content });
  return new File(shareAsync.mock.lastCall[0]);
}

test('sharing the same name again replaces the file', async () => {
  await shareText('first');
  expect(await (await shareText('월세')).text()).toBe('월세');
});

test('clearing the cache deletes the shared file', async () => {
  const file = await shareText('월세');
  await expoFileService.clearCachedFiles();
  expect(file.exists).toBe(false);
});

test('a picked file has its size and bytes', async () => {
  const file = new File(Paths.cache, 'picked.csv');
  file.write('abc');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'picked.csv', uri: file.uri }] });
  const picked = await expoFileService.pickFile();
  expect([picked.byteCount, ...(await picked.readBytes())]).toEqual([3, 97, 98, 99]);
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await expoFileService.pickFile()).toBeNull();
});
