type PickedFile =
  | { status: 'picked'; fileName: string; bytes: Uint8Array }
  | { status: 'tooLarge' }
  | { status: 'cancelled' };

/** Moves files and text between the app and the rest of the phone. */
export interface FileExchange {
  /** Offers `json` as a file on the share sheet. Also resolves when the rider cancels. */
  shareJsonFile(fileName: string, json: string): Promise<void>;
  /** The same, for an iCalendar file. */
  shareCalendarFile(fileName: string, content: string): Promise<void>;
  /** The same, for plain text. */
  shareText(message: string): Promise<void>;
  /** Opens the file chooser. A file over `maxBytes` is not read. */
  pickFile(maxBytes: number): Promise<PickedFile>;
  /** Deletes the app's own copies of shared and picked files. */
  deleteTemporaryFiles(): Promise<void>;
}
