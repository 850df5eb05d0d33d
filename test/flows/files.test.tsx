import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { buildExpense } from '@/test/support/builders';
import {
  createTestServices,
  doublePressButton,
  loadExpenses,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '@/test/support/renderApp';

const GYM = buildExpense({ name: 'Gym' });

let services;

async function pickFile(buttonLabel, content) {
  const bytes = Uint8Array.from(Buffer.from(content));
  services.files.pickFile.mockResolvedValue({
    name: 'file',
    byteCount: bytes.length,
    readBytes: async () => bytes,
  });
  await pressButton(buttonLabel);
}

beforeEach(async () => {
  services = await renderApp(createTestServices([GYM]));
  await openTab('Settings');
  await pressButton('Back up and restore');
});

test('a CP949 sheet imports once its encoding is chosen', async () => {
  await pickFile(
    'Import CSV',
    readFileSync('test/fixtures/import/korean-excel-cp949.csv')
  );
  expect(screen.getByText(/isn't text in this encoding/)).toBeOnTheScreen();
  await pressControl('radio', 'Korean Excel (CP949)');
  await doublePressButton('Import');
  expect((await loadExpenses(services)).map(({ name }) => name)).toEqual([
    'Gym',
    '넷플릭스',
    '월세',
    '관리비',
    'ChatGPT',
  ]);
});

test('an unrecognized column can be assigned manually', async () => {
  await pickFile('Import CSV', 'Name,How much,Day\nRent,550000,25');
  expect(screen.getByText('Choose the column for: Amount.')).toBeOnTheScreen();
  await pressButton('Columns');
  await pressButton('How much');
  await pressControl('radio', 'Amount');
  await pressButton('Done');
  expect(screen.getByText('₩550,000')).toBeOnTheScreen();
});

test('a backup records when it was made', async () => {
  await pressButton('Back up now');
  expect(screen.getByText('Last backup: Jan 7, 2027')).toBeOnTheScreen();
});

test('a backup that could not be shared is not recorded', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  services.files.shareFile.mockRejectedValue(new Error('ENOSPC'));
  await pressButton('Back up now');
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('a cut-off backup names the cause and changes nothing', async () => {
  await pressButton('Back up now');
  await pickFile(
    'Restore from a backup',
    services.files.shareFile.mock.lastCall[0].content.slice(0, -5)
  );
  expect(screen.getByText(/cut off or damaged/)).toBeOnTheScreen();
  expect(await loadExpenses(services)).toEqual([GYM]);
});

test.each([
  ['Import CSV', 10, /over the 10 MB limit/],
  ['Restore from a backup', 100, /over the 100 MB limit/],
])(
  '%s refuses a file over %i MB without reading it',
  async (buttonLabel, megabytes, expectedMessage) => {
    const { files } = services;
    const readBytes = jest.fn();
    files.pickFile.mockResolvedValue({
      name: 'large',
      byteCount: megabytes * 1024 * 1024 + 1,
      readBytes,
    });
    await pressButton(buttonLabel);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  }
);
