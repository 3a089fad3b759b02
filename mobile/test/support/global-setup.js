const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { tailwindCli } = require('nativewind/dist/metro/tailwind');

/** Compiles the classes for phones as Metro does, so that the screens are drawn with their real styles. */
module.exports = async () => {
  const css = await tailwindCli(() => {}).getCSSForPlatform({
    platform: 'ios',
    input: require.resolve('../../global.css'),
    browserslist: 'last 1 version',
    browserslistEnv: 'native',
  });
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  process.env.NATIVE_STYLES = JSON.stringify(styles);
};
