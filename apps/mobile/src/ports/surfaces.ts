/** Somewhere outside the app that lists favourites with their arrivals. */
export interface Surface {
  /** Follows a change of favourites or language, without waiting for the network. */
  redraw(): Promise<void>;
  /** Fetches new times. */
  refresh(): Promise<void>;
}

export interface SurfaceServices {
  widget: Surface;
  /** It asks for times by itself while it is being looked at. */
  watch?: Surface;
}
