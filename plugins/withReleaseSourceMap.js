const { withXcodeProject } = require('expo/config-plugins');

/** Hermes embeds its debug information in the bytecode unless it can write a source map. */
module.exports = function withReleaseSourceMap(config) {
  return withXcodeProject(config, config => {
    config.modResults.updateBuildProperty(
      'SOURCEMAP_FILE',
      '"$(DERIVED_FILE_DIR)/main.jsbundle.map"',
      'Release',
      config.modRequest.projectName,
    );
    return config;
  });
};
