import type { Instant } from '../time.ts';
import type { LineCourses } from './network.ts';
import type { Trains } from './train-day.ts';
import { trainOutlook } from './train-outlook.ts';

/** For trains that turn back early, the stopping trains from their platform that go on further. */
export function longerRunOf(
  trains: Trains,
  all: readonly Trains[],
  lines: readonly LineCourses[],
): Trains | undefined {
  if (trains.express) return undefined;
  const courses = lines.flatMap((line) => line.courses);
  return all.find(
    (other) =>
      !other.express &&
      other.platformId === trains.platformId &&
      courses.some((course) => {
        const endOf = ({ headsign }: Trains): number =>
          course.findIndex(({ stop }) => stop.name.zh === headsign.zh);
        const here = course.findIndex(({ id }) => id === trains.platformId);
        const [near, far] = [endOf(trains), endOf(other)];
        return Math.min(here, near, far) >= 0 && (near - here) * (far - near) > 0;
      }),
  );
}

/** Whether a rider can rely on the longer run at `now`, whatever the short one's own hours. */
export function coversAt(now: Instant, longer: Trains, short: Trains): boolean {
  const isRunning = (trains: Trains): boolean => trainOutlook(trains, now).state === 'running';
  return isRunning(longer) && (longer.last >= short.last || !isRunning(short));
}
