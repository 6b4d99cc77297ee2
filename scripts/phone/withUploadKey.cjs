const { withAppBuildGradle } = require('expo/config-plugins');

// The key's four properties belong in ~/.gradle/gradle.properties; see docs/phone-builds.md.
const SIGNING = `
if (findProperty('FOURTE_UPLOAD_STORE_FILE')) {
    android.buildTypes.release.signingConfig = android.signingConfigs.create('upload') {
        storeFile = project.file(project.property('FOURTE_UPLOAD_STORE_FILE'))
        storePassword = project.property('FOURTE_UPLOAD_STORE_PASSWORD')
        keyAlias = project.property('FOURTE_UPLOAD_KEY_ALIAS')
        keyPassword = project.property('FOURTE_UPLOAD_KEY_PASSWORD')
    }
} else {
    gradle.taskGraph.whenReady { graph ->
        if (graph.hasTask(':app:bundleRelease')) {
            throw new GradleException('A store build needs your upload key. See docs/phone-builds.md.')
        }
    }
}
`;

/** A config plugin. Expo's template signs a release with the debug key, which everybody has. */
module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    const file = gradle.modResults;
    if (!file.contents.includes(SIGNING)) file.contents += SIGNING;
    return gradle;
  });
