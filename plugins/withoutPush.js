const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications asks for push, which local notifications do not need.
// Plugins run last to first, so this one must be listed first.
/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
