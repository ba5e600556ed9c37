import { get } from 'axios';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { unzipSync } from 'fflate';
import { device, signIn } from '@/testing/jest/device';
import { PASSWORD } from '@/testing/jest/elsewhere';
import { WAYS } from '@/testing/sync/network';
import { exportEverything } from './export';
import { deleteAccount, signOut } from './session';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const download = jest.spyOn(File, 'downloadFileAsync');
const watch = { signal: new AbortController().signal, onProgress: jest.fn() };

it("hands the server's zip to the share sheet, and leaves no copy after signing out", async () => {
  await signIn();
  let zip;
  download.mockImplementationOnce(async (url, file, { headers, onProgress }) => {
    const direct = url.replace(device.network.url, process.env.API_URL);
    zip = new Uint8Array((await get(direct, { headers, responseType: 'arraybuffer' })).data);
    onProgress({ bytesWritten: zip.length, totalBytes: -1 });
    return file;
  });
  const exporting = exportEverything(watch);
  await expect(deleteAccount(PASSWORD)).rejects.toThrow('Wait for the export');
  await exporting;
  expect(Object.keys(unzipSync(zip))).toContain('proposals.csv');
  expect(watch.onProgress).toHaveBeenCalledWith(zip.length);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/proposals-[\d-]{10}\.zip$/), {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });

  const folder = new Directory(Paths.cache, 'downloads');
  expect(folder.exists).toBe(true);
  await signOut();
  expect(folder.exists).toBe(false);
});

it('shares nothing without a signal or when the download breaks off', async () => {
  await signIn();
  device.network.way = WAYS.offline;
  await expect(exportEverything(watch)).rejects.toThrow('Connect to export');
  device.network.way = WAYS.online;
  download.mockRejectedValueOnce(new Error('unexpected end of stream'));
  await expect(exportEverything(watch)).rejects.toThrow('The export did not finish');
  expect(shareAsync).not.toHaveBeenCalled();
});
