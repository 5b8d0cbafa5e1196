import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = {
  name: 'usage.csv',
  mimeType: 'text/csv',
  content: 'hour,gallons',
};

function readSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]).text();
}

it('shares a file with the given name, type and content', async () => {
  await sharing.shareFile(CSV_FILE);
  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^file:.*\/usage\.csv$/),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
  expect(await readSharedFile()).toBe('hour,gallons');
});

it('replaces an earlier file of the same name', async () => {
  await sharing.shareFile(CSV_FILE);
  await sharing.shareFile({ ...CSV_FILE, content: 'hour' });
  expect(await readSharedFile()).toBe('hour');
});
