/**
 * babel-jest with one cache for all Jest projects. Jest's own cache is per project, so it would
 * compile each module once for iOS, once for Android and once for the logic tests.
 */
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const babelJest = require('babel-jest');

exports.createTransformer = ({ platform, caller, ...babelOptions }) => {
  const [platformTransformer, sharedTransformer] = [platform, 'ios'].map((callerPlatform) =>
    babelJest.createTransformer({
      ...babelOptions,
      caller: { name: 'metro', bundler: 'jest', platform: callerPlatform, ...caller },
    }),
  );
  // Outside production, babel-preset-expo compiles only this variable differently for the phones.
  const selectTransformer = (source) =>
    source.includes('EXPO_OS') ? platformTransformer : sharedTransformer;

  const getCacheKey = (source, sourcePath, options) =>
    selectTransformer(source).getCacheKey(source, sourcePath, {
      ...options,
      configString: options.config.rootDir,
    });

  function transformSource(source, sourcePath, options) {
    const directory = path.join(options.config.cacheDirectory, 'shared-babel-cache');
    const cachePath = path.join(directory, getCacheKey(source, sourcePath, options));
    if (existsSync(cachePath)) return JSON.parse(readFileSync(cachePath, 'utf8'));

    const result = selectTransformer(source).process(source, sourcePath, options);
    // The rename is atomic, so another worker never reads a partial file.
    const temporaryPath = `${cachePath}.${process.pid}`;
    mkdirSync(directory, { recursive: true });
    writeFileSync(temporaryPath, JSON.stringify(result));
    renameSync(temporaryPath, cachePath);
    return result;
  }

  return { canInstrument: true, getCacheKey, process: transformSource };
};
