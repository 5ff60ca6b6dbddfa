import { build } from 'esbuild';

// Our own code is bundled. Libraries stay in node_modules, with their native parts and data files.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { main: 'main.ts', reader: 'documents/reader.ts' },
  outdir: '../dist/server',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  // So that reading a CSV does not load the libraries for PDFs and photos.
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  packages: 'external',
  alias: { '@brunoise/core': '../core' },
  logLevel: 'info',
});
