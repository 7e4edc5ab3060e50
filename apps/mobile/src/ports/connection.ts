export interface ConnectionService {
  /** Reports the present state and every change. Returns how to stop. */
  watch(listener: (online: boolean) => void): () => void;
}
