import { Directory, File, Paths } from 'expo-file-system';

// expo-file-system writes in place, and overwrites by deleting first. So text goes to a partial
// file, is renamed to a staged file once complete, and then replaces the target. A kill at any
// step leaves the old text or the staged file, which the next read moves into place.
const PARTIAL_SUFFIX = '.partial';
const STAGED_SUFFIX = '.staged';

const DOWNLOAD_DIRECTORY = 'downloads';
// The Expo modules choose the other names. The rest of the cache holds fonts that are in use.
const USER_CACHE_DIRECTORIES = [
  DOWNLOAD_DIRECTORY,
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

const getFile = (path) => new File(Paths.document, path);

function createParentDirectory(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function commitStagedFile(path) {
  const stagedFile = getFile(path + STAGED_SUFFIX);
  if (stagedFile.exists) stagedFile.moveSync(getFile(path), { overwrite: true });
}

async function writeText(path, text) {
  const partialFile = getFile(path + PARTIAL_SUFFIX);
  partialFile.create({ intermediates: true, overwrite: true });
  partialFile.write(text);
  partialFile.moveSync(getFile(path + STAGED_SUFFIX), { overwrite: true });
  commitStagedFile(path);
}

async function readText(path) {
  commitStagedFile(path);
  const file = getFile(path);
  return file.exists ? file.textSync() : null;
}

async function deleteFile(path) {
  commitStagedFile(path);
  const file = getFile(path);
  if (file.exists) file.delete();
}

async function listFileNames(directoryPath) {
  const directory = new Directory(Paths.document, directoryPath);
  if (!directory.exists) return [];
  const names = directory
    .list()
    .filter((entry) => entry instanceof File && !entry.name.endsWith(PARTIAL_SUFFIX))
    .map((file) => file.name.replace(STAGED_SUFFIX, ''));
  return [...new Set(names)];
}

async function importFile(sourceUri, path) {
  const file = getFile(path);
  createParentDirectory(file);
  await new File(sourceUri).copy(file, { overwrite: true });
  return file.uri;
}

/** The name can come from a document's title, so it may hold any character. */
function prepareDownloadTarget(fileName) {
  const safeName = fileName.replace(/[\\/:*?"<>|#%]/g, '_');
  const file = new File(Paths.cache, DOWNLOAD_DIRECTORY, safeName);
  createParentDirectory(file);
  return file;
}

async function downloadFile(url, fileName, headers) {
  const file = prepareDownloadTarget(fileName);
  await File.downloadFileAsync(url, file, { headers, idempotent: true });
  return file.uri;
}

/** Resolves to the URI of a cached file named `fileName` that has the content of `uri`. */
export async function ensureFileName(uri, fileName) {
  const sourceFile = new File(uri);
  const namedFile = prepareDownloadTarget(fileName);
  if (sourceFile.name === namedFile.name) return uri;
  await sourceFile.copy(namedFile, { overwrite: true });
  return namedFile.uri;
}

async function clearCache() {
  for (const name of USER_CACHE_DIRECTORIES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export const files = {
  readText,
  writeText,
  deleteFile,
  listFileNames,
  getUri: (path) => getFile(path).uri,
  importFile,
  createUploadPart: async ({ uri, name, mimeType }) => ({ uri, name, type: mimeType }),
  downloadFile,
  clearCache,
};
