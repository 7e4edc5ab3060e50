/** Nothing in development listens anywhere else: the control API has no key. */
export const LOOPBACK = '127.0.0.1';
