import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer, request as forward } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, extname, join } from 'node:path';
import { appReleaseIn } from '../apps/server/src/runtime/http/web-apps.ts';
import { DIST_DIR } from '../apps/server/test/process.ts';
import { listOfflineFiles } from '../scripts/build.mjs';

const TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.mjs': 'text/javascript' };
const SCRIPTS = '_expo/static/js/web';

/** The built app as another release would be: each script has a new name, and `reword` has changed its text. */
function writeRelease(folder, name, reword) {
  cpSync(join(DIST_DIR, 'app'), folder, {
    recursive: true,
    filter: (file) => !/\.(gz|br)$|offline-files/.test(file),
  });
  const scripts = readdirSync(join(folder, SCRIPTS));
  const renamed = (script) => script.replace(/\.js$/, `-${name}.js`);
  for (const file of [
    'index.html',
    'maplibre-gl-worker.mjs',
    ...scripts.map((script) => join(SCRIPTS, script)),
  ]) {
    const text = readFileSync(join(folder, file), 'utf8');
    const linked = scripts.reduce((before, script) => before.replaceAll(script, renamed(script)), text);
    writeFileSync(join(folder, file), reword(linked) + (file.endsWith('js') ? `\n// ${name}` : ''));
  }
  for (const script of scripts)
    renameSync(join(folder, SCRIPTS, script), join(folder, SCRIPTS, renamed(script)));
  listOfflineFiles(folder);
}

/** Stands in front of a server, with one release of the app at a time. Those before it are gone, as after a deploy. */
export async function startReleases(server) {
  const root = mkdtempSync(join(tmpdir(), 'storm-releases-'));
  let current;
  const front = createServer((request, response) => {
    const path = request.url.split('?')[0];
    if (path === '/info') {
      return void fetch(`${server.url}/info`)
        .then((reply) => reply.json())
        .then(
          (info) => response.end(JSON.stringify({ ...info, appRelease: appReleaseIn(dirname(current)) })),
          () => response.destroy(),
        );
    }
    if (!path.startsWith('/app/')) {
      const passed = forward(
        server.url + request.url,
        { method: request.method, headers: request.headers },
        (reply) => reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
      );
      return void request.pipe(passed.on('error', () => response.destroy()));
    }
    const file = join(current, extname(path) ? decodeURIComponent(path.slice('/app/'.length)) : 'index.html');
    if (!existsSync(file)) return void response.writeHead(404).end();
    const type = TYPES[extname(file)] ?? 'application/octet-stream';
    response.writeHead(200, { 'content-type': type, 'cache-control': 'no-store' }).end(readFileSync(file));
  });
  await new Promise((listening) => front.listen(0, '127.0.0.1', listening));
  const disconnect = () => front.close().closeAllConnections();
  return {
    url: `http://127.0.0.1:${front.address().port}`,
    /** Returns the release's folder. */
    deploy(name, reword = (text) => text) {
      writeRelease(join(root, name, 'app'), name, reword);
      return (current = join(root, name, 'app'));
    },
    disconnect,
    stop() {
      disconnect();
      rmSync(root, { recursive: true });
    },
  };
}
