export interface Repetition {
  /** Resolves once the run under way, if any, has ended. */
  stop(): Promise<void>;
}

/** Runs `task`, which handles its own failures, every `period`, and never twice at once. */
export function repeat(period: number, task: () => Promise<void>): Repetition {
  let running: Promise<void> | undefined;
  const timer = setInterval(() => {
    running ??= task().finally(() => (running = undefined));
  }, period).unref();
  return {
    async stop() {
      clearInterval(timer);
      await running;
    },
  };
}
