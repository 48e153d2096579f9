module.exports = () => globalThis.stopEmulators();
