import { openBundleDatabase } from '@lailo/network/node';

export interface Release {
  bundlePath: string;
  relayUrl: string | undefined;
}

function faultOfBundle(path: string): string | undefined {
  try {
    // Expo evaluates its config synchronously, which rules out the app's own queries.
    const database = openBundleDatabase(path);
    const source = database.prepare('SELECT source FROM bundle').pluck().get();
    database.close();
    return source === 'tdx' ? undefined : `holds the ${source} network and not TDX's`;
  } catch (error) {
    return `can't be read (${(error as Error).message})`;
  }
}

/** Throws with everything that keeps this build from being given to riders. */
export function assertReleasable({ bundlePath, relayUrl = '' }: Release): void {
  const bundleFault = faultOfBundle(bundlePath);
  const faults = [
    bundleFault && `${bundlePath} ${bundleFault}. Run data:fetch and data:build.`,
    // Both systems refuse plain HTTP in a release.
    !(URL.canParse(relayUrl) && relayUrl.startsWith('https://')) &&
      'EXPO_PUBLIC_RELAY_URL must be the https:// address of the relay.',
  ].filter(Boolean);
  if (faults.length > 0) {
    throw new Error(
      ['This build is not fit for release (docs/release.md):', ...faults].join('\n- '),
    );
  }
}
