import { withBuildProperties } from 'expo-build-properties';
import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// Every launch begins in the background, so only waiting tells whether a scene will come. A debug
// build is left to the development client, which chooses the bundle. The menu's `default()` is nil
// in a release, and Swift would trap on passing it.
const START_WITHOUT_SCENE = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 0.5) {
      guard self.window == nil else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration())
    }
#endif`;

/** Expo starts the app's code when a scene connects, and none does when the watch wakes the app. */
const withStartForWatch: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'start-without-scene',
      src: mod.modResults.contents,
      newSrc: START_WITHOUT_SCENE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

/** An app built with Xcode 27 is ended at launch unless it uses UIKit's scenes. */
const withScenes: ConfigPlugin = (config) =>
  withBuildProperties(withStartForWatch(config), { ios: { enableSceneSupport: true } });

export default withScenes;
