const fs = require('node:fs');
const path = require('node:path');

const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const { locales, widgetStringCatalog } = require('./systemWords');

const TARGET = 'ExpoWidgetsTarget';

const RESOURCES = [
  // The widget reads its app group's UserDefaults, which Apple wants declared in the extension
  // itself. React Native gathers such declarations for the app only.
  {
    name: 'PrivacyInfo.xcprivacy',
    type: 'text.xml',
    content: fs.readFileSync(path.join(__dirname, 'widget.xcprivacy')),
  },
  {
    name: 'Localizable.xcstrings',
    type: 'text.json.xcstrings',
    content: JSON.stringify(widgetStringCatalog, null, 2),
  },
];

// By hand, since the library's helpers take the app's file of the same name for the widget's.
function addResource(project, target, { name, type }) {
  const file = {
    uuid: project.generateUuid(),
    fileRef: project.generateUuid(),
    target,
    basename: name,
    path: name,
    group: 'Resources',
    sourceTree: '"<group>"',
    lastKnownFileType: type,
    fileEncoding: 4,
    includeInIndex: 0,
  };
  project.addToPbxFileReferenceSection(file);
  project.addToPbxBuildFileSection(file);
  project.addToPbxResourcesBuildPhase(file);
  project.pbxGroupByName(TARGET).children.push({ value: file.fileRef, comment: name });
}

/** The files that the iOS widget needs in its own bundle. */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    for (const { name, content } of RESOURCES) {
      fs.writeFileSync(path.join(mod.modRequest.platformProjectRoot, TARGET, name), content);
    }
    for (const language of Object.keys(locales)) project.addKnownRegion(language);

    const present = project.pbxGroupByName(TARGET).children.map(({ comment }) => comment);
    const missing = RESOURCES.filter(({ name }) => !present.includes(name));
    const [target] = IOSConfig.Target.findNativeTargetByName(project, TARGET);
    if (missing.length === RESOURCES.length) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', target);
    }
    for (const resource of missing) addResource(project, target, resource);
    return mod;
  });
