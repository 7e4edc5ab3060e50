export function useCloudSync(): void {}
