module.exports = {
  dependencies: {
    // iOS scans with the system's detector. This package adds ML Kit, which only Android needs.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
