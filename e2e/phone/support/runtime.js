const { join, sep } = require('node:path');
const { default: Runtime } = require('jest-runtime');

/** Lets a test restart the app. `jest.resetModules` would also reload React and the mocked device, with its storage. */
module.exports = class extends Runtime {
  constructor(config, environment, ...rest) {
    super(config, environment, ...rest);
    const appFolder = join(config.rootDir, 'app', sep);
    environment.global.forgetAppModules = () => {
      for (const path of this._moduleRegistry.keys()) if (path.startsWith(appFolder)) this._moduleRegistry.delete(path);
    };
  }
};
