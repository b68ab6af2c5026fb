export interface LinkingAdapter {
  /** Rejects if no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
