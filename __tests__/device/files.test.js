import './mocks';

import { files } from '../../src/device/files';

import { File, Paths, resetFileSystem } from './mocks/fileSystem';

const PATH = 'outbox/user/item.json';

function throwKill() {
  throw new Error('The process was killed');
}

async function killWhileWriting() {
  const write = File.prototype.write;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (text) {
    write.call(this, text.slice(0, 1));
    throwKill();
  });
  await files.writeText(PATH, 'new').catch(() => {});
}

async function killWhileReplacing() {
  const deleteFile = File.prototype.delete;
  jest.spyOn(File.prototype, 'delete').mockImplementationOnce(function () {
    deleteFile.call(this);
    throwKill();
  });
  await files.writeText(PATH, 'new').catch(() => {});
}

beforeEach(resetFileSystem);

it('reads what was written into a new directory', async () => {
  await files.writeText(PATH, 'text');

  expect(await files.readText(PATH)).toBe('text');
});

it('keeps the old text when the app is killed during a write', async () => {
  await files.writeText(PATH, 'old');

  await killWhileWriting();

  expect(await files.readText(PATH)).toBe('old');
});

it('lists no half-written file', async () => {
  await killWhileWriting();

  expect(await files.listFileNames('outbox/user')).toEqual([]);
});

it('recovers the new text when the app is killed while replacing the file', async () => {
  await files.writeText(PATH, 'old');

  await killWhileReplacing();

  expect(await files.listFileNames('outbox/user')).toEqual(['item.json']);
  expect(await files.readText(PATH)).toBe('new');
});

it('treats a missing file or directory as empty', async () => {
  await files.deleteFile(PATH);

  expect(await files.readText(PATH)).toBeNull();
  expect(await files.listFileNames('outbox/user')).toEqual([]);
});

it('copies an imported file out of the cache directory', async () => {
  const cachedFile = new File(Paths.cache, 'photo.jpg');
  cachedFile.write('bytes');

  const uri = await files.importFile(cachedFile.uri, 'photos/1.jpg');

  expect(uri).toBe('file:///document/photos/1.jpg');
  expect(new File(uri).textSync()).toBe('bytes');
});

it('keeps a download inside its directory whatever its name', async () => {
  const uri = await files.downloadFile('https://example.com/file', '../Plan 1/2.pdf');

  expect(uri).toBe('file:///cache/downloads/.._Plan 1_2.pdf');
});

it('replaces an earlier download of the same name', async () => {
  await files.downloadFile('https://example.com/1', 'report.pdf');

  const uri = await files.downloadFile('https://example.com/2', 'report.pdf');

  expect(new File(uri).textSync()).toContain('example.com/2');
});

it('deletes downloads when the cache is cleared', async () => {
  const uri = await files.downloadFile('https://example.com/1', 'report.pdf');

  await files.clearCache();

  expect(new File(uri).exists).toBe(false);
});

it('keeps the fonts when the cache is cleared', async () => {
  const fontFile = new File(Paths.cache, 'ExponentAsset-inter.ttf');
  fontFile.create();

  await files.clearCache();

  expect(fontFile.exists).toBe(true);
});
