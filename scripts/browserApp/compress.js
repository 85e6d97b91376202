// Writes a Brotli copy beside each file. Its best compression is too slow to run for each request.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';

const COMPRESSIBLE = /\.(html|m?js|css|ttf|ico)$/;
const [outDir] = process.argv.slice(2);

async function compress(name) {
  const file = path.join(outDir, name);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file)));
}

const names = await readdir(outDir, { recursive: true });
await Promise.all(names.filter((name) => COMPRESSIBLE.test(name)).map(compress));
