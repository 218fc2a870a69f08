const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

/** ML Kit has no switch for its usage reports. Without this service, the library that sends them drops them. */
const REPORT_SENDER = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** The notification and widget plugins both add the push entitlement, though the app sends nothing by push. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const withQuietManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } =
      AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(ensureToolsAvailable(mod.modResults));
    application.$['android:dataExtractionRules'] = '@xml/parking_extraction_rules';
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== REPORT_SENDER),
      { $: { 'android:name': REPORT_SENDER, 'tools:node': 'remove' } },
    ];
    return mod;
  });

/** List this plugin first: mods run in the reverse of their order, and it has to have the last word. */
module.exports = (config) => withQuietManifest(withoutPush(config));
