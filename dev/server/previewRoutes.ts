import { text } from 'node:stream/consumers';
import type WebpackDevServer from 'webpack-dev-server';
import { getFakeIdentification } from '../../test/fakeIdentification';
import { PREVIEW_STATUS_PATH, type PreviewStatus } from '../previewStatus';

export type StandInStatus = Omit<PreviewStatus, 'isServerRunning'>;

/** Serves `status`, and proxies /api to `apiUrl`. Without models, the fake answers /identify. */
export function createPreviewRoutes(
  apiUrl: string,
  status: StandInStatus,
): WebpackDevServer.Configuration {
  return {
    proxy: status.hasDatabase
      ? [
          {
            context: ['/api'],
            target: apiUrl,
            pathRewrite: { '^/api': '' },
            ws: true,
            logLevel: 'silent',
          },
        ]
      : [],
    setupMiddlewares(middlewares, { app }) {
      app?.get(PREVIEW_STATUS_PATH, async (_request, response) => {
        const health = status.hasDatabase
          ? await fetch(`${apiUrl}/health`).catch(() => null)
          : null;
        response.json({ ...status, isServerRunning: health?.ok ?? false });
      });
      app?.post('/api/identify', async (request, response, next) => {
        if (status.hasSpeciesModels) {
          next();
        } else {
          response.json(getFakeIdentification(await text(request)));
        }
      });
      return middlewares;
    },
  };
}
