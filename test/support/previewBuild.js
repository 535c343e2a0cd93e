import { fileURLToPath } from 'node:url';

import { build, mergeConfig, preview } from 'vite';

import { createApiProxy, createViteConfig } from '../../dev/viteConfig.js';

const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../dist/preview', import.meta.url),
);

const viteConfig = mergeConfig(createViteConfig({ isDevelopment: false }), {
  build: {
    outDir: OUTPUT_DIRECTORY,
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
  },
});

export async function buildPreview() {
  await build(viteConfig);
}

/** Serves the built app on a free port, in front of the API at `apiUrl`. */
export async function servePreview(apiUrl) {
  const server = await preview({
    ...viteConfig,
    logLevel: 'silent',
    preview: {
      host: '127.0.0.1',
      port: 0,
      proxy: createApiProxy(apiUrl),
      // Marks the files as already encoded, which spares a gzip per page load.
      headers: { 'Content-Encoding': 'identity' },
    },
  });
  return {
    url: `http://127.0.0.1:${server.httpServer.address().port}`,
    close: () => server.close(),
  };
}
