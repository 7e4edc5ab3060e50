import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  IOSConfig,
  withFinalizedMod,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

const DEBUG_PLIST = 'Debug-Info.plist';
const LOCAL_NETWORK =
  /\s*<key>(?:NSBonjourServices|NSLocalNetworkUsageDescription)<\/key>\s*<(\w+)>.*?<\/\1>/gs;

const withDebugPlist: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const { projectName } = mod.modRequest;
    const debug = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(mod.modResults, {
      targetName: projectName!,
      buildConfiguration: 'Debug',
    });
    debug!.buildSettings.INFOPLIST_FILE = `"${projectName}/${DEBUG_PLIST}"`;
    return mod;
  });

/**
 * The development client asks for the local network, so only a debug build keeps its keys. Its own
 * script for removing them can run before Xcode has written the file (expo/expo#46099).
 */
const withReleasePlist: ConfigPlugin = (config) =>
  withFinalizedMod(withDebugPlist(config), [
    'ios',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, mod.modRequest.projectName!);
      const plist = await readFile(join(folder, 'Info.plist'), 'utf8');
      await writeFile(join(folder, DEBUG_PLIST), plist);
      await writeFile(join(folder, 'Info.plist'), plist.replace(LOCAL_NETWORK, ''));
      return mod;
    },
  ]);

export default withReleasePlist;
