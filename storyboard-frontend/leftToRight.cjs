const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// On a phone set to Arabic or Hebrew, React Native would swap left and right. The picture on the stage does not
// swap, so its handles and labels would land in the wrong places.
module.exports = (config) =>
    withAndroidManifest(config, (changed) => {
        AndroidConfig.Manifest.getMainApplicationOrThrow(changed.modResults).$['android:supportsRtl'] = 'false';
        return changed;
    });
