export interface MonitoringAdapter {
  /** The id is the only user data that a report contains. */
  setUserId: (userId: string | null) => void;
  reportError: (error: unknown) => void;
}
