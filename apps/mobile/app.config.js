const { appId, linkedPaths, scheme } = require('@fullchair/domain/identity.json');
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const BRAND = '#1F4A3F';

// Links and passkeys are tied to the server's domain.
const host =
  process.env.EXPO_PUBLIC_SERVER_URL && new URL(process.env.EXPO_PUBLIC_SERVER_URL).hostname;

const art = (name) => require.resolve(`./assets/brand/${name}.png`);

// Android's default of 6 MB would not hold a large client list for offline use.
function withLargerStorage(config) {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '100',
    );
    return mod;
  });
}

module.exports = {
  name: 'Fullchair',
  slug: 'fullchair',
  version: '1.0.0',
  scheme,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: art('icon'),
  ios: {
    bundleIdentifier: appId,
    associatedDomains: host ? [`applinks:${host}`, `webcredentials:${host}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      backgroundColor: BRAND,
      foregroundImage: art('adaptive-icon'),
      monochromeImage: art('adaptive-icon-monochrome'),
    },
    intentFilters: host
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: linkedPaths.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
          },
        ]
      : [],
  },
  web: {
    output: 'single',
    favicon: art('favicon'),
    themeColor: BRAND,
    description: 'Confirmed bookings with independent barbers, stylists and artists near you.',
  },
  plugins: [
    withLargerStorage,
    'expo-router',
    'expo-font',
    'expo-image',
    'expo-sharing',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: art('splash'), imageWidth: 160, backgroundColor: BRAND }],
    ['expo-notifications', { icon: art('notification-icon'), color: BRAND }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Fullchair uses your location to show pros near you, or to place your business.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Fullchair adds the photos that you pick to your profile, lookbook or design request.',
        cameraPermission: 'Fullchair uses the camera to photograph your work for your lookbook.',
        microphonePermission: false,
      },
    ],
  ],
};
