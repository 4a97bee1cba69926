import { execSync } from 'node:child_process';

export const LAUNCH = {
  executablePath:
    process.env.CHROMIUM ?? String(execSync('command -v chromium || command -v chromium-browser')).trim(),
  // No name but loopback resolves, for pages and workers alike, so every other request is aborted.
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    '--no-proxy-server',
    '--disable-quic',
    '--mute-audio',
  ],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
};
export const DESKTOP = { viewport: { width: 1280, height: 800 } };
