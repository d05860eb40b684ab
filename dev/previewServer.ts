import type { AddressInfo } from 'node:net';
import webpack from 'webpack';
import WebpackDevServer from 'webpack-dev-server';
import { createWebpackConfig } from './webpack.config';

export interface PreviewServer {
  url: string;
  /** Resolves after the first build, and rejects if it has errors. */
  waitForBuild(): Promise<void>;
  stop(): Promise<void>;
}

/** Serves the preview on the loopback interface, by default on a free port. */
export async function startPreviewServer(
  mode: 'development' | 'production',
  options: WebpackDevServer.Configuration = {},
): Promise<PreviewServer> {
  const compiler = webpack(createWebpackConfig(mode));
  const firstBuild = new Promise<webpack.Stats>(resolve =>
    compiler.hooks.done.tap('preview', resolve),
  );
  const liveReloadOptions: WebpackDevServer.Configuration =
    mode === 'production' ? { client: false, webSocketServer: false } : {};
  const server = new WebpackDevServer(
    {
      host: '127.0.0.1',
      port: 0,
      hot: false,
      static: false,
      setupExitSignals: false,
      ...liveReloadOptions,
      ...options,
    },
    compiler,
  );
  await server.start();
  const { port } = server.server?.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    async waitForBuild() {
      if ((await firstBuild).hasErrors()) {
        throw new Error('the preview build failed; its errors are printed above');
      }
    },
    async stop() {
      await server.stop();
      // Closing the compiler writes its cache.
      await new Promise(resolve => compiler.close(resolve));
    },
  };
}
