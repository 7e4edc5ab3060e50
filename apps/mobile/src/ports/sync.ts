/** A folder in the rider's own cloud storage. */
export interface SyncStore {
  /** As the rider knows it, such as iCloud. */
  provider: string;
  /** Differs on a phone that was restored from another's backup. It never leaves the phone. */
  hardwareId(): Promise<string>;
  /** Asks for access, where that takes asking. */
  connect(): Promise<void>;
  /** The text of every file by name, or null while the rider is signed out. */
  readAll(): Promise<Map<string, string> | null>;
  write(name: string, text: string): Promise<void>;
}
