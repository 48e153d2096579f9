const { require: requireTypeScript } = require('tsx/cjs/api');

module.exports = async () => {
  globalThis.stopEmulators = await requireTypeScript('./index.ts', __filename).ensureEmulators();
};
