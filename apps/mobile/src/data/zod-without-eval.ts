import { z } from 'zod';

// The web app's content policy forbids eval, and reports zod's attempt. This must run before any schema is made.
z.config({ jitless: true });
