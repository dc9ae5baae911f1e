const { webcrypto } = require('node:crypto');

exports.install = () => Object.defineProperty(global, 'crypto', { value: webcrypto, configurable: true });
