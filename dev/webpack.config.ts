import path from 'node:path';
import HtmlWebpackPlugin from 'html-webpack-plugin';
import { DefinePlugin, type Configuration } from 'webpack';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Builds the browser preview: phone.html runs the app, and index.html frames it beside the panel. */
export function createWebpackConfig(mode: 'development' | 'production'): Configuration {
  return {
    mode,
    context: PROJECT_DIRECTORY,
    entry: { phone: './dev/index.tsx', panel: './dev/panel/index.tsx' },
    output: { path: path.join(PROJECT_DIRECTORY, 'build/preview'), publicPath: '/' },
    cache: {
      type: 'filesystem',
      cacheDirectory: path.join(PROJECT_DIRECTORY, '.cache/webpack'),
      buildDependencies: { config: [__filename] },
    },
    resolve: {
      alias: { 'react-native$': 'react-native-web' },
      // `.web.js` resolves the libraries' own browser files. The app has none.
      extensions: ['.web.js', '.tsx', '.ts', '.js'],
    },
    module: {
      rules: [
        { test: /\.js$/, resolve: { fullySpecified: false } },
        {
          test: /\.[jt]sx?$/,
          // react-native-animatable is published as JSX.
          exclude: /node_modules[\\/](?!react-native-animatable[\\/])/,
          loader: 'babel-loader',
          options: {
            configFile: false,
            envName: mode,
            presets: [
              [
                'module:@react-native/babel-preset',
                {
                  disableImportExportTransform: true,
                  unstable_transformProfile: 'hermes-stable',
                  dev: mode === 'development',
                },
              ],
            ],
          },
        },
        { test: /\.(png|jpg|ttf|woff2)$/, type: 'asset/resource' },
      ],
    },
    plugins: [
      new HtmlWebpackPlugin({
        template: 'dev/phone.html',
        filename: 'phone.html',
        chunks: ['phone'],
      }),
      new HtmlWebpackPlugin({ template: 'dev/panel/index.html', chunks: ['panel'] }),
      new DefinePlugin({ __DEV__: JSON.stringify(mode === 'development') }),
    ],
    // Gesture Handler probes for Reanimated, which is optional and not installed.
    ignoreWarnings: [
      { module: /reanimatedWrapper/, message: /react-native-(reanimated|worklets)/ },
    ],
    // The preview is served on this computer only, so build time matters and size does not.
    optimization: { minimize: false, concatenateModules: false, moduleIds: 'named' },
    performance: false,
    stats: 'errors-warnings',
    infrastructureLogging: { level: 'error' },
  };
}
