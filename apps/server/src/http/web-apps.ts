import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Api } from './api.ts';
import { HttpError } from './errors.ts';

/** Bundlers put a content hash in the names of these files. */
const NEVER_CHANGES = /[\\/](_expo|assets)[\\/]/;
const FILE_NAME = /\.(m?js|css|json|png|svg|ico|ttf|woff2|pbf|map)$/;

async function serveWebApp(api: Api, distDir: string, name: string): Promise<void> {
  api.get(`/${name}`, { schema: { hide: true } }, (_, reply) => reply.redirect(`/${name}/`));
  await api.register(
    async (scope) => {
      await scope.register(fastifyStatic, {
        root: join(distDir, name),
        preCompressed: true,
        cacheControl: false,
        suppressWarning: true,
        setHeaders: (reply, path) => {
          const immutable = NEVER_CHANGES.test(path.slice(distDir.length));
          reply.header('cache-control', immutable ? 'public, max-age=31536000, immutable' : 'no-cache');
        },
      });
      // Any other page address belongs to the app's own router.
      scope.setNotFoundHandler((request, reply) => {
        const isPage = request.method === 'GET' && !FILE_NAME.test(request.url.split('?')[0]!);
        if (!isPage || request.url.startsWith(`/${name}/api/`))
          throw new HttpError(404, 'not_found', 'Not found.');
        return reply.sendFile('index.html');
      });
    },
    { prefix: `/${name}` },
  );
}

/** Serves the built app at /app/ and the console at /console/. */
export async function serveWebApps(api: Api, distDir: string): Promise<void> {
  api.get('/', { schema: { hide: true } }, (_, reply) => reply.redirect('/app/'));
  await serveWebApp(api, distDir, 'app');
  await serveWebApp(api, distDir, 'console');
}
