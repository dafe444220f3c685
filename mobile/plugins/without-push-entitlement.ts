import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Removes the entitlement that expo-notifications adds. List it first: mods run in reverse order. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

export default withoutPushEntitlement;
