import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { Context } from '../context.ts';
import { HttpError } from './errors.ts';

/** Bundlers put a content hash in the names of these files. */
const NEVER_CHANGES = /[\\/](_expo|assets)[\\/]/;
const FILE_NAME = /\.(m?js|css|json|png|svg|ico|ttf|woff2|pbf|map)$/;

/** Scripts come only from this server. Base map tiles and radio streams come from elsewhere. */
function contentPolicy(mirror: string | undefined): Record<string, string[]> {
  const elsewhere = mirror ? new URL(mirror).origin : 'https:';
  return {
    defaultSrc: ["'self'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    workerSrc: ["'self'", 'blob:'],
    imgSrc: ["'self'", 'data:', 'blob:', elsewhere],
    connectSrc: ["'self'", 'data:', 'blob:', elsewhere],
    mediaSrc: ["'self'", 'blob:', elsewhere, ...(mirror ? [] : ['http:'])],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  };
}

async function serveWebApp({ api, distDir, settings }: Context, name: string): Promise<void> {
  api.get(`/${name}`, { schema: { hide: true } }, (_, reply) => reply.redirect(`/${name}/`));
  await api.register(
    async (scope) => {
      await scope.register(helmet, {
        contentSecurityPolicy: { useDefaults: false, directives: contentPolicy(settings.mirror) },
        // A map token that is tied to this site needs the origin. The path and query are never sent.
        referrerPolicy: { policy: 'strict-origin' },
        strictTransportSecurity: settings.publicUrl?.startsWith('https:') === true && {
          includeSubDomains: false,
        },
      });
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

/** The build writes it into the app's page. An open page that has another one looks for the new release. */
export function appReleaseIn(distDir: string): string | undefined {
  const page = join(distDir, 'app/index.html');
  if (!existsSync(page)) return undefined;
  return readFileSync(page, 'utf8').match(/<meta name="release" content="(\w+)"/)?.[1];
}

/** Serves the built app at /app/ and the console at /console/. */
export async function serveWebApps(context: Context): Promise<void> {
  context.api.get('/', { schema: { hide: true } }, (_, reply) => reply.redirect('/app/'));
  await serveWebApp(context, 'app');
  await serveWebApp(context, 'console');
}
