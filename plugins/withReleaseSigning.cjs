const { withAppBuildGradle } = require('expo/config-plugins');

// Expo's template signs a release with the debug key, which is public. Without a key of your own,
// this leaves it unsigned.
const SIGNING = `
android.buildTypes.release.signingConfig = !findProperty('UPLOAD_STORE_FILE') ? null :
    android.signingConfigs.create('upload') {
        storeFile = file(findProperty('UPLOAD_STORE_FILE'))
        storePassword = findProperty('UPLOAD_STORE_PASSWORD')
        keyAlias = findProperty('UPLOAD_KEY_ALIAS')
        keyPassword = findProperty('UPLOAD_KEY_PASSWORD')
    }
`;

module.exports = (config) =>
  withAppBuildGradle(config, (project) => {
    if (!project.modResults.contents.includes(SIGNING)) project.modResults.contents += SIGNING;
    return project;
  });
