export type SurfaceServices = object;
