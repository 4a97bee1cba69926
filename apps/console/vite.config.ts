import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  build: {
    // Inlined assets would need `data:` in the content security policy.
    assetsInlineLimit: 0,
    // The map is one large chunk, loaded only by the pages that show it.
    chunkSizeWarningLimit: 2000,
    reportCompressedSize: false,
    // Libraries mark their modules "use client", which means nothing without server rendering.
    rolldownOptions: {
      onLog: (level, log, print) => log.code === 'MODULE_LEVEL_DIRECTIVE' || print(level, log),
    },
  },
});
