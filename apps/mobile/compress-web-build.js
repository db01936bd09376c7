const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { brotliCompressSync, gzipSync } = require('node:zlib');

const BUILD_DIRECTORY = `${__dirname}/dist`;
const COMPRESSIBLE_FILE = /\.(js|css|html|ttf)$/;

// The server sends these files as they are, so it compresses no static file per request.
for (const name of readdirSync(BUILD_DIRECTORY, { recursive: true })) {
  if (!COMPRESSIBLE_FILE.test(name)) continue;
  const path = `${BUILD_DIRECTORY}/${name}`;
  const content = readFileSync(path);
  writeFileSync(`${path}.br`, brotliCompressSync(content));
  writeFileSync(`${path}.gz`, gzipSync(content));
}
