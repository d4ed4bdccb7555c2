export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  base64Content: string;
}

export interface Files {
  /** Lets the user choose a CSV or XLSX file. Resolves to null on cancel. */
  pickSpreadsheet: () => Promise<LocalFile | null>;
  appendToForm: (
    form: FormData,
    fieldName: string,
    file: LocalFile,
  ) => Promise<void>;
  deleteFile: (file: LocalFile) => Promise<void>;
  /** Deletes every capture, import and export that is still on the device. */
  deleteTemporaryFiles: () => Promise<void>;
  /** Opens the share sheet, which offers e-mail and printing. A dismissal resolves. */
  shareFile: (file: SharedFile, subject: string) => Promise<void>;
}

/** JPEG files that stay on the device for offline use. */
export interface PhotoCache {
  /** Resolves to a URI for `<Image>`, or to null when `key` is not stored. */
  getUri: (key: string) => Promise<string | null>;
  /** Resolves to the URI of the stored file. */
  savePhoto: (key: string, base64Content: string) => Promise<string>;
  clearPhotos: () => Promise<void>;
}
