import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  // Inlined assets would need `data:` in the content security policy. The map is one large, lazy chunk.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 1500, reportCompressedSize: false },
});
