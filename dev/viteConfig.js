import { fileURLToPath } from 'node:url';

import { createLogger, transformWithOxc } from 'vite';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('./preview/', import.meta.url));
const CACHE_DIRECTORY = fileURLToPath(
  new URL('../dist/vite-cache', import.meta.url),
);
// Libraries ship their browser code as .web.js.
const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.json'];
// React Native code, ours and these libraries', has JSX in .js files.
const JSX_FILE_PATTERN =
  /^(?!.*(node_modules|vite-cache)).*\.js$|react-native-reanimated.*\.js$/;
const DISCONNECT_CODES = ['ECONNRESET', 'EPIPE'];

const jsxPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: JSX_FILE_PATTERN },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

// Closing a browser resets its proxied sockets, which Vite logs with a stack trace.
function createErrorLogger() {
  const logger = createLogger('error');
  const logError = logger.error;
  logger.error = (message, options) => {
    if (!DISCONNECT_CODES.includes(options?.error?.code)) {
      logError(message, options);
    }
  };
  return logger;
}

/** Sends API and socket traffic to `apiUrl`, so the browser needs no CORS. */
export function createApiProxy(apiUrl) {
  return { '^/(v1|health|socket.io)': { target: apiUrl, ws: true } };
}

export function createViteConfig({ isDevelopment, plugins = [] }) {
  return {
    configFile: false,
    root: PREVIEW_DIRECTORY,
    cacheDir: CACHE_DIRECTORY,
    appType: 'mpa',
    logLevel: 'error',
    customLogger: createErrorLogger(),
    plugins: [jsxPlugin, ...plugins],
    define: { global: 'globalThis', __DEV__: String(isDevelopment) },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      include: ['react/jsx-runtime'],
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: { '.js': 'jsx' },
      },
    },
    build: { rolldownOptions: { input: `${PREVIEW_DIRECTORY}phone.html` } },
  };
}
