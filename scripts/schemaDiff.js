import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { bindMigrationAwareSqlAdapterFactory } from '@prisma/driver-adapter-utils';
import * as engine from '@prisma/schema-engine-wasm/schema_engine_bg';
import { PrismaPGlite } from 'pglite-prisma-adapter';

const target = (content) =>
  content
    ? { tag: 'schemaDatamodel', files: [{ path: 'schema.prisma', content }] }
    : { tag: 'empty' };

/**
 * The SQL that leads from one Prisma schema, or none, to another. It uses the WebAssembly build of
 * Prisma's schema engine, because the native one is a separate download.
 */
export async function schemaDiff(from, to) {
  const entry = createRequire(import.meta.url).resolve('@prisma/schema-engine-wasm');
  const { instance } = await WebAssembly.instantiate(
    await readFile(join(dirname(entry), 'schema_engine_bg.wasm')),
    { './schema_engine_bg.js': engine },
  );
  engine.__wbg_set_wasm(instance.exports);
  instance.exports.__wbindgen_start();

  const database = await PGlite.create();
  const adapter = bindMigrationAwareSqlAdapterFactory(new PrismaPGlite(database));
  const datamodels = [['schema.prisma', to]];
  const schemaEngine = await engine.SchemaEngine.new({ datamodels }, () => {}, adapter);
  const { stdout } = await schemaEngine.diff({
    from: target(from),
    to: target(to),
    script: true,
    exitCode: false,
    filters: { externalTables: [], externalEnums: [] },
  });
  await database.close();
  return stdout;
}
