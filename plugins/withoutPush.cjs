const { withEntitlementsPlist } = require('expo/config-plugins');

// Notifications here are local. The entitlement for push would stop a free Apple ID from signing.
module.exports = (config) =>
  withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });
