const fs = require('node:fs');
const path = require('node:path');

const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const TARGET = 'ExpoWidgetsTarget';
const FILE = 'PrivacyInfo.xcprivacy';

/**
 * The widget reads its app group's UserDefaults, which Apple wants declared in the extension itself.
 * React Native gathers such declarations for the app only.
 */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const copy = path.join(mod.modRequest.platformProjectRoot, TARGET, FILE);
    fs.copyFileSync(path.join(__dirname, 'widget.xcprivacy'), copy);
    if (project.pbxGroupByName(TARGET).children.some(({ comment }) => comment === FILE)) return mod;

    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, TARGET);
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    // Added by hand, since the library's helpers take the app's file of the same name for this one.
    const file = {
      uuid: project.generateUuid(),
      fileRef: project.generateUuid(),
      target: targetUuid,
      basename: FILE,
      path: FILE,
      group: 'Resources',
      sourceTree: '"<group>"',
      lastKnownFileType: 'text.xml',
      fileEncoding: 4,
      includeInIndex: 0,
    };
    project.addToPbxFileReferenceSection(file);
    project.addToPbxBuildFileSection(file);
    project.addToPbxResourcesBuildPhase(file);
    project.pbxGroupByName(TARGET).children.push({ value: file.fileRef, comment: FILE });
    return mod;
  });
