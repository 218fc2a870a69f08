const { withXcodeProject } = require('expo/config-plugins');

/** Siri takes the App Shortcut's phrase to be in the project's own language, and system sheets follow it too. */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    mod.modResults.getFirstProject().firstProject.developmentRegion = 'ja';
    mod.modResults.addKnownRegion('ja');
    return mod;
  });
