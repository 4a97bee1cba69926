// The recordings and their stand-in server sit beside the checkout, or where SHARED_DIR says.
import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { gunzipSync } from 'node:zlib';

const SHARED_DIR = resolve(process.env.SHARED_DIR ?? join(import.meta.dirname, '../../../../shared'));
if (!existsSync(join(SHARED_DIR, 'data'))) throw new Error(`No recordings in ${SHARED_DIR}. Set SHARED_DIR.`);

export const recordingPath = (name) => join(SHARED_DIR, 'data', name);
export const recording = (name) => readFileSync(recordingPath(name));
export const recordedJson = (name) =>
  JSON.parse(String(name.endsWith('.gz') ? gunzipSync(recording(name)) : recording(name)));

const standIn = () => import(pathToFileURL(join(SHARED_DIR, 'upstream/index.mjs')).href);

/** Plays the outside services on Hurricane Milton's afternoon. The caller closes it. */
export const startUpstream = async (options = {}) => (await standIn()).startUpstream(options);
export const retimeGrib = async (message, date) => (await standIn()).retimeGrib(message, date);
