/** `denied` can only be changed in the system's settings. */
export type Permission = 'granted' | 'askable' | 'denied';
