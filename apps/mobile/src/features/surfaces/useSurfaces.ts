export function useSurfaces(): void {}
