const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications asks for remote push on iOS. The rest alert is local, and push needs a paid account. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
