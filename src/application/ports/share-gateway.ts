export interface ShareGateway {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens the system share sheet. Resolves also when the user cancels it. */
  shareText(text: string): Promise<void>;
  /** Opens the system share sheet with a file named `fileName`. Resolves also when the user cancels it. */
  shareJsonFile(fileName: string, json: string): Promise<void>;
  /** Deletes the app's own copies of the files that it has shared. */
  deleteSharedFiles(): void;
}
