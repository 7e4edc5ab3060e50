/** Waits for `work`, but no longer than `patience`. The work goes on either way. */
export async function waitAtMost(patience: number, work: Promise<unknown>): Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  const timeUp = new Promise((resolve) => (timer = setTimeout(resolve, patience)));
  await Promise.race([work, timeUp]).finally(() => clearTimeout(timer));
}
