// expo-notifications asks iOS for remote push, which only a paid developer account can sign.
// The app's notifications are local. Plugins act last to first, so this one is listed before it.
const { withEntitlementsPlist } = require('expo/config-plugins');

module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
