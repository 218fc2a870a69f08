import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Google restricts a key to one system, so each may have its own. */
const mapKey = (own: string | undefined): string | undefined => own || process.env.GOOGLE_MAPS_API_KEY || undefined;

/** app.json, plus what comes from the environment. */
export default function configure({ config }: ConfigContext): Partial<ExpoConfig> {
  const iosGoogleMapsApiKey = mapKey(process.env.GOOGLE_MAPS_IOS_API_KEY);
  const androidGoogleMapsApiKey = mapKey(process.env.GOOGLE_MAPS_ANDROID_API_KEY);
  // A map mounted without a key crashes the app, so the app is told whether it has one.
  const hasMapKey = { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) };
  const plugins = [...(config.plugins ?? [])];
  if (hasMapKey.ios || hasMapKey.android) {
    plugins.push(['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }]);
  }
  return { ...config, plugins, extra: { ...config.extra, hasMapKey } };
}
