import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { Files, LocalFile, SharedFile } from '../../files';
import {
  deleteIfPresent,
  ensureDirectory,
  temporaryDirectory,
  toFileUri,
  toPath,
} from './cache-directory';

const exportDirectory = `${temporaryDirectory}/export`;
const importPath = `${temporaryDirectory}/import`;

// Android's providers also label CSV files as plain text or as Excel 97.
const spreadsheetTypes = [
  types.csv,
  types.xlsx,
  types.xls,
  types.plainText,
].flat();

/** The picker's URI is short-lived, and an import uploads the file twice. */
async function copyToImportPath(uri: string): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  await ensureDirectory(temporaryDirectory);
  await deleteIfPresent(importPath);
  await BlobUtil.fs.mv(toPath(copy.localUri), importPath);
}

async function pickSpreadsheet(): Promise<LocalFile | null> {
  try {
    const [document] = await pick({ type: spreadsheetTypes });
    await copyToImportPath(document.uri);
    return {
      uri: toFileUri(importPath),
      name: document.name ?? 'import',
      // Android's HTTP stack refuses a form part without a type.
      mimeType: document.type ?? 'application/octet-stream',
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function shareFile(file: SharedFile, subject: string): Promise<void> {
  // The receiving app reads the file after `open` resolves, so it stays until the next export.
  await deleteIfPresent(exportDirectory);
  const path = `${exportDirectory}/${file.name}`;
  await BlobUtil.fs.writeFile(path, file.base64Content, 'base64');
  await Share.open({
    url: toFileUri(path),
    type: file.mimeType,
    subject,
    failOnCancel: false,
  });
}

export const files: Files = {
  pickSpreadsheet,
  shareFile,
  appendToForm: async (form, fieldName, { uri, name, mimeType }) =>
    form.append(fieldName, { uri, name, type: mimeType }),
  deleteFile: file => deleteIfPresent(toPath(file.uri)),
  deleteTemporaryFiles: () => deleteIfPresent(temporaryDirectory),
};
