import { existsSync } from 'node:fs';
import path from 'node:path';
import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { expo as appConfig } from '../../app.json';
import { darkColors, lightColors } from '../../src/theme/colors';
import { getAbsolutePath, listFiles, readText } from './support/repository';

const project = XcodeProject.open(getAbsolutePath('ios/Tickjot.xcodeproj/project.pbxproj'));
const [app, widget] = ['Tickjot', 'TickjotWidget'].map(name =>
  project.rootObject.props.targets.find(target => target.props.name === name),
);
const { bundleIdentifier } = appConfig.ios;

const readPlist = pathInIos => plist.parse(readText(path.join('ios', pathInIos)));

const readTargetPlist = (target, settingName) =>
  readPlist(target.getDefaultBuildSetting(settingName));

const getBuildSettings = (target, configurationName) =>
  target.props.buildConfigurationList.props.buildConfigurations.find(
    configuration => configuration.props.name === configurationName,
  ).props.buildSettings;

/** Paths relative to the repository. */
const listPhasePaths = phase =>
  phase.props.files.map(file => path.join('ios', file.props.fileRef.props.path));

describe.each([
  ['app', app, bundleIdentifier],
  ['widget', widget, `${bundleIdentifier}.widget`],
])('the %s target', (_name, target, expectedIdentifier) => {
  test.each(['Debug', 'Release'])('builds for iPhone and iOS 18 in %s', configurationName => {
    const buildSettings = getBuildSettings(target, configurationName);
    expect(buildSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe(expectedIdentifier);
    expect(Number(buildSettings.TARGETED_DEVICE_FAMILY)).toBe(1);
    expect(Number(buildSettings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(18);
  });

  test('is in the app group that Swift derives from the bundle identifier', () => {
    expect(readTargetPlist(target, 'CODE_SIGN_ENTITLEMENTS')).toEqual({
      'com.apple.security.application-groups': [`group.${bundleIdentifier}`],
    });
  });

  test('compiles only files that exist', () => {
    const sourcePaths = listPhasePaths(target.getSourcesBuildPhase());
    expect(sourcePaths.filter(filePath => !existsSync(getAbsolutePath(filePath)))).toEqual([]);
  });
});

describe('the app', () => {
  const info = readTargetPlist(app, 'INFOPLIST_FILE');

  test('has the Info.plist values of app.json', () => {
    expect(info).toMatchObject({
      ...appConfig.ios.infoPlist,
      CFBundleDisplayName: 'Tickjot',
      CFBundleShortVersionString: appConfig.version,
      UIUserInterfaceStyle: 'Automatic',
    });
  });

  test.each(['CalendarsFullAccess', 'Microphone', 'RemindersFullAccess', 'SpeechRecognition'])(
    'explains the %s permission',
    permissionName => {
      expect(info[`NS${permissionName}UsageDescription`]).toMatch(/^Tickjot .+\.$/);
    },
  );

  test('opens tickjot: and app: links', () => {
    const schemes = info.CFBundleURLTypes.flatMap(urlType => urlType.CFBundleURLSchemes);
    expect(schemes).toEqual(expect.arrayContaining(['tickjot', 'app']));
  });

  test('uses the scene life cycle', () => {
    const { UIWindowSceneSessionRoleApplication: scenes } =
      info.UIApplicationSceneManifest.UISceneConfigurations;
    expect(scenes[0].UISceneDelegateClassName).toBe('$(PRODUCT_MODULE_NAME).SceneDelegate');
  });

  test('compiles the Siri intent', () => {
    expect(listPhasePaths(app.getSourcesBuildPhase())).toEqual(
      expect.arrayContaining(listFiles('targets/capture-intent', '.swift')),
    );
  });

  test('writes a source map in Release, as the size check of the bytecode assumes', () => {
    expect(getBuildSettings(app, 'Release').SOURCEMAP_FILE).toBe(
      '$(DERIVED_FILE_DIR)/main.jsbundle.map',
    );
  });

  test('embeds the widget', () => {
    const embedPhase = app.props.buildPhases.find(
      phase => phase.props.name === 'Embed Foundation Extensions',
    );
    const embeddedIds = embedPhase.props.files.map(file => file.props.fileRef.uuid);
    expect(embeddedIds).toEqual([widget.props.productReference.uuid]);
  });

  test('ships the privacy manifest of app.json', () => {
    expect(listPhasePaths(app.getResourcesBuildPhase())).toContain(
      'ios/Tickjot/PrivacyInfo.xcprivacy',
    );
    expect(readPlist('Tickjot/PrivacyInfo.xcprivacy')).toMatchObject(
      appConfig.ios.privacyManifests,
    );
  });

  test.each([
    ['FileTimestamp', '3B52.1'],
    ['UserDefaults', 'CA92.1'],
  ])('declares its use of the %s API with reason %s', (category, reason) => {
    expect(readPlist('Tickjot/PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([reason]),
    });
  });

  test("launches on the theme's light and dark backgrounds", () => {
    const { colors } = JSON.parse(
      readText('ios/Tickjot/Images.xcassets/SplashScreenBackground.colorset/Contents.json'),
    );
    const hexColors = colors.map(({ color: { components } }) => {
      const bytes = ['red', 'green', 'blue'].map(name => Math.round(components[name] * 255));
      return `#${Buffer.from(bytes).toString('hex').toUpperCase()}`;
    });
    expect(hexColors).toEqual([lightColors.screenBackground, darkColors.screenBackground]);
  });
});

describe('the widget', () => {
  const info = readTargetPlist(widget, 'INFOPLIST_FILE');

  test('is a WidgetKit extension built from targets/widget', () => {
    expect(info.NSExtension.NSExtensionPointIdentifier).toBe('com.apple.widgetkit-extension');
    const groups = widget.props.fileSystemSynchronizedGroups;
    expect(groups.map(group => group.props.path)).toEqual(['widget']);
  });

  test('compiles the paging code that the Swift tests cover', () => {
    expect(listPhasePaths(widget.getSourcesBuildPhase())).toEqual(
      expect.arrayContaining(listFiles('modules/widget/ios/Core', '.swift')),
    );
  });

  test('bundles and registers the fonts that it uses', () => {
    const fontNames = readText('targets/widget/Theme.swift').match(/Figtree-\w+/g);
    const fileNames = [...new Set(fontNames)].sort().map(name => `${name}.ttf`);
    expect(info.UIAppFonts).toEqual(fileNames);
    expect(listPhasePaths(widget.getResourcesBuildPhase())).toEqual(
      fileNames.map(fileName => `assets/fonts/${fileName}`),
    );
  });

  test('has a privacy manifest that declares no tracking', () => {
    expect(readPlist('../targets/widget/PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
  });
});
