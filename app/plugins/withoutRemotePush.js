const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications asks for Apple's push service, which local notifications do not use.
// Mods run last to first, so this plugin is listed before that one.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
