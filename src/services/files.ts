export type PickedFile =
  { status: 'picked'; text: string } | { status: 'canceled' } | { status: 'tooLarge' };

export interface FilePicker {
  /** A file above `maximumBytes` is not read. Rejects if the file cannot be read. */
  pickTextFile: (maximumBytes: number) => Promise<PickedFile>;
}

export interface FileSharer {
  /** Opens the share sheet. Resolves when it closes, also if the user cancels. */
  shareJsonFile: (fileName: string, text: string) => Promise<void>;
}
