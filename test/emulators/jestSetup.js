const { register } = require('tsx/cjs/api');

// Jest does not apply `moduleNameMapper` to a global setup module, so tsx resolves its `@/` imports.
const unregister = register();
const { ensureEmulators } = require('./index.ts');
unregister();

module.exports = async () => {
  globalThis.stopEmulators = await ensureEmulators();
};
