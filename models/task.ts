/** What long work is given, so that the user can watch it and stop it. */
export interface TaskControls {
  signal: AbortSignal;
  /** From 0 to 1, or null where the end is not in sight. */
  onProgress(fraction: number | null, label?: string): void;
}
