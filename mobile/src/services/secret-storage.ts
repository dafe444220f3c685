/** Holds the AI credential outside KeyValueStorage, so that no export contains it. */
export interface SecretStorage {
  getCredential(): Promise<string | null>;
  setCredential(credential: string): Promise<void>;
  deleteCredential(): Promise<void>;
}
