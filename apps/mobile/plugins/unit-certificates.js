const withAndroidXml = require('./android-xml');

/**
 * Android apps ignore certificate authorities that the user installs, such as the one that `serve --lan` makes,
 * unless they opt in. Plain HTTP is left to loopback, which also serves the development bundler through `adb reverse`.
 */
module.exports = (config) =>
  withAndroidXml(config, {
    attribute: 'android:networkSecurityConfig',
    name: 'network_security_config',
    xml: `<network-security-config>
  <base-config cleartextTrafficPermitted="false">
    <trust-anchors><certificates src="system" /><certificates src="user" /></trust-anchors>
  </base-config>
  <domain-config cleartextTrafficPermitted="true"><domain>localhost</domain><domain>127.0.0.1</domain></domain-config>
</network-security-config>`,
  });
