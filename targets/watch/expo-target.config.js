/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'KilovarWatch',
  displayName: 'Kilovar',
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  icon: '../../assets/watch-icon.png',
  frameworks: ['WatchConnectivity'],
  // Named after the phone's dark theme, with which test/nativeSources.test.ts compares them.
  colors: {
    cardBackground: '#131B18',
    textPrimary: '#F2F6F4',
    resultBackground: '#11352A',
    resultLabel: '#4BE3A8',
    resultCaption: '#A3B8B0',
    failedResultBackground: '#4A120D',
    failedResultLabel: '#FFB4AB',
    warning: '#FBC25E',
    warningTint: '#33260D',
    info: '#93B7FF',
  },
};
