const fs = require('node:fs');
const path = require('node:path');
const { XcodeProject } = require('@bacons/xcode');
const { build } = require('@bacons/xcode/json');
const { IOSConfig, withFinalizedMod } = require('expo/config-plugins');

const WIDGET_TARGET_NAME = 'TickjotWidget';
const WIDGET_FONT_PATHS = ['Bold', 'Medium', 'SemiBold'].map(
  weight => `assets/fonts/Figtree-${weight}.ttf`,
);
const IPHONE_DEVICE_FAMILY = '1';

function listSwiftFiles(projectRoot, directoryPath) {
  return fs
    .readdirSync(path.join(projectRoot, directoryPath))
    .filter(name => name.endsWith('.swift'))
    .sort()
    .map(name => `${directoryPath}/${name}`);
}

/** Adds `filePaths`, which are relative to the repository, to `buildPhase` by reference. */
function addFiles(project, { groupName, buildPhase, filePaths }) {
  const group = project.rootObject.props.mainGroup.createGroup({ name: groupName });
  for (const filePath of filePaths) {
    const fileRef = group.createFile({
      name: path.basename(filePath),
      path: `../${filePath}`,
      sourceTree: 'SOURCE_ROOT',
    });
    buildPhase.ensureFile({ fileRef });
  }
}

/**
 * Adds the files that @bacons/apple-targets cannot express: the App Intent, which Siri finds only
 * in the app target, and the sources and fonts that the widget shares with the app.
 * It is a finalized mod, because the widget target does not exist during earlier ones.
 */
module.exports = function withTargetFiles(config) {
  return withFinalizedMod(config, [
    'ios',
    config => {
      const { projectRoot } = config.modRequest;
      const projectPath = IOSConfig.Paths.getPBXProjectPath(projectRoot);
      const project = XcodeProject.open(projectPath);
      const appTarget = project.rootObject.getMainAppTarget('ios');
      const widgetTarget = project.rootObject.props.targets.find(
        target => target.props.name === WIDGET_TARGET_NAME,
      );

      addFiles(project, {
        groupName: 'Capture Intent',
        buildPhase: appTarget.getSourcesBuildPhase(),
        filePaths: listSwiftFiles(projectRoot, 'targets/capture-intent'),
      });
      addFiles(project, {
        groupName: 'Widget Store',
        buildPhase: widgetTarget.getSourcesBuildPhase(),
        filePaths: [
          ...listSwiftFiles(projectRoot, 'modules/widget/ios/Core'),
          'modules/widget/ios/WidgetStore+AppGroup.swift',
        ],
      });
      addFiles(project, {
        groupName: 'Widget Fonts',
        buildPhase: widgetTarget.getResourcesBuildPhase(),
        filePaths: WIDGET_FONT_PATHS,
      });
      widgetTarget.setBuildSetting('TARGETED_DEVICE_FAMILY', IPHONE_DEVICE_FAMILY);

      fs.writeFileSync(projectPath, build(project.toJSON()));
      return config;
    },
  ]);
};
