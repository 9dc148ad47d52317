const {existsSync} = require('node:fs');
const {join} = require('node:path');

const hasIosFirebase = existsSync(join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
  dependencies: {
    'react-native-bluetooth-classic': {platforms: {ios: null}},
    'react-native-ble-manager': {platforms: {android: null}},
    // The step that uploads symbols needs Firebase's config file.
    ...(!hasIosFirebase && {'@react-native-firebase/crashlytics': {platforms: {ios: {scriptPhases: []}}}}),
  },
};
