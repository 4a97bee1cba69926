import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import { ClipId, LARGEST_CLIP_MB } from '@storm/core/console/update';
import { DAY } from '@storm/core/time';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { fullDigestOf } from '../runtime/digest.ts';
import type { Api } from '../runtime/http/api.ts';
import { HttpError } from '../runtime/http/errors.ts';
import { audit } from './audit.ts';
import { accountOf } from './staff/sessions.ts';
import type { Db } from './tables.ts';

/**
 * What both iOS and Android play: the extension to serve, by the type that the bytes themselves have.
 * Many recorders mark their M4A files as plain MP4.
 */
const PLAYABLE: Record<string, string> = { mp3: 'mp3', m4a: 'm4a', mp4: 'm4a', wav: 'wav' };
/** How long a draft may lie before its clip has to be uploaded again. */
const UNUSED_KEPT_MS = 7 * DAY;

const BY_ID = { params: z.object({ id: ClipId }), hide: true };
const noSuchClip = (): HttpError => new HttpError(404, 'not_found', 'There is no such clip.');

/** Audio clips. They live in the database, and each process serves them from files that it copies from there. */
export class Clips {
  readonly #db: Db;
  readonly #folder: string;

  constructor(db: Db, dataDir: string) {
    this.#db = db;
    this.#folder = resolve(dataDir, 'clips');
  }

  async has(id: string): Promise<boolean> {
    return Boolean(
      await this.#db.selectFrom('staff_clips').select('id').where('id', '=', id).executeTakeFirst(),
    );
  }

  /** For signed-in staff: uploading, and listening before anything is published. */
  serveToStaff(api: Api): void {
    api.register(async (scope: Api) => {
      await scope.register(fastifyStatic, { root: this.#folder, serve: false, suppressWarning: true });
      scope.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, body, done) =>
        done(null, body),
      );
      scope.post('/clips', { bodyLimit: LARGEST_CLIP_MB * 2 ** 20 }, async (request) => ({
        clipId: await this.#add(request.body, accountOf(request).username),
      }));
      scope.get('/clips/:id', { schema: BY_ID }, (request, reply) => this.#send(reply, request.params.id));
    });
  }

  serveToPublic(api: Api, isPublished: (id: string) => boolean): void {
    api.register(async (scope: Api) => {
      await scope.register(fastifyStatic, { root: this.#folder, serve: false, suppressWarning: true });
      const schema = { ...BY_ID, hide: false, summary: "A storm center update's audio" };
      scope.get('/clips/:id', { schema }, async ({ params: { id } }, reply) => {
        if (!isPublished(id)) throw noSuchClip();
        // Briefly, so that a retracted clip leaves shared caches soon.
        return this.#send(reply.header('cache-control', 'public, max-age=60'), id);
      });
    });
  }

  async prune(inUse: ReadonlySet<string | null>): Promise<void> {
    const stored = await this.#db.selectFrom('staff_clips').select(['id', 'uploaded_at']).execute();
    for (const { id, uploaded_at } of stored) {
      if (inUse.has(id) || uploaded_at > Date.now() - UNUSED_KEPT_MS) continue;
      await this.#db.deleteFrom('staff_clips').where('id', '=', id).execute();
    }
    for (const file of existsSync(this.#folder) ? await readdir(this.#folder) : []) {
      if (!inUse.has(file)) await rm(join(this.#folder, file), { force: true });
    }
  }

  async #add(bytes: unknown, username: string): Promise<string> {
    const { fileTypeFromBuffer } = await import('file-type');
    const type = Buffer.isBuffer(bytes) ? await fileTypeFromBuffer(bytes) : undefined;
    const extension = type && PLAYABLE[type.ext];
    if (!Buffer.isBuffer(bytes) || !extension) {
      throw new HttpError(415, 'unsupported_clip', 'That file is not MP3, M4A or WAV audio.');
    }
    const [id, uploaded_at] = [`${fullDigestOf(bytes)}.${extension}`, Date.now()];
    await this.#db
      .insertInto('staff_clips')
      .values({ id, bytes, uploaded_at })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ uploaded_at }))
      .execute();
    await audit(this.#db, username, 'Uploaded a clip', id);
    return id;
  }

  /** As a file, because phones ask for audio in ranges and the file server answers those. */
  async #send(reply: FastifyReply, id: string): Promise<FastifyReply> {
    const file = join(this.#folder, id);
    if (!existsSync(file)) {
      const row = await this.#db
        .selectFrom('staff_clips')
        .select('bytes')
        .where('id', '=', id)
        .executeTakeFirst();
      if (!row) throw noSuchClip();
      const partial = `${file}.${randomUUID()}`;
      await mkdir(this.#folder, { recursive: true });
      await writeFile(partial, row.bytes);
      await rename(partial, file);
    }
    return reply.header('x-content-type-options', 'nosniff').sendFile(id, { cacheControl: false });
  }
}
