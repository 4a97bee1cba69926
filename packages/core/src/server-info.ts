import { z } from 'zod';
import { Instant } from './time.ts';

/** `replay` is any server behind a mirror; `drill` is the fictional hurricane. */
export const Mode = z.enum(['live', 'replay', 'drill']);
export type Mode = z.infer<typeof Mode>;

export const ServerInfo = z.object({
  mode: Mode,
  now: Instant.describe("The server's clock, which the app follows"),
  reachesSources: z
    .boolean()
    .describe('False while no source is fresh and at least half of them are failing'),
  appRelease: z.string().optional().describe('A hash of the web app that is served, if one is built'),
  errorReports: z
    .object({ endpoint: z.string(), accessToken: z.string() })
    .optional()
    .describe('Where the app reports its errors'),
});
export type ServerInfo = z.infer<typeof ServerInfo>;

export const ApiError = z.object({ code: z.string(), message: z.string() }).meta({ id: 'ApiError' });
export type ApiError = z.infer<typeof ApiError>;
