import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { runPackageBinary } from './runPackageBinary';

const MAXIMUM_ANDROID_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|scripts)\/|^\/src\/.*\.test\./;

/** React Native ships no Hermes compiler for Linux on Arm. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const platformFilesSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string() })),
});
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformFilesSchema, android: platformFilesSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const formatMegabytes = (byteCount: number) => `${(byteCount / 1e6).toFixed(2)} MB`;

/** Exports both phone bundles to `outputDirectory`, and checks their sources and size. */
export function checkExports(outputDirectory: string): void {
  const resolvePath = (filePath: string) => path.join(outputDirectory, filePath);
  const readJson = (filePath: string): unknown =>
    JSON.parse(readFileSync(resolvePath(filePath), 'utf8'));

  runPackageBinary('expo', [
    'export',
    ...['--platform', 'ios', '--platform', 'android'],
    ...['--output-dir', outputDirectory],
    // As in Gradle's release build, this also moves debug information out of the bytecode.
    '--source-maps',
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ]);
  const { fileMetadata } = metadataSchema.parse(readJson('metadata.json'));

  for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
    const { sources } = sourceMapSchema.parse(readJson(`${bundle}.map`));
    // Proves that the map spells paths as the pattern expects.
    assert.ok(sources.includes('/src/App.tsx'), `The ${platform} source map lacks /src/App.tsx`);
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
      [],
    );

    const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
    const byteCount = [...filePaths].reduce(
      (total, filePath) => total + statSync(resolvePath(filePath)).size,
      0,
    );
    const contents = CAN_COMPILE_BYTECODE ? 'bytecode' : 'JavaScript (no Hermes compiler here)';
    console.log(
      `Export for ${platform}: ${formatMegabytes(byteCount)} of ${contents} and assets, no development sources`,
    );
    if (platform === 'android') {
      assert.ok(
        byteCount <= MAXIMUM_ANDROID_BYTES,
        `The android export exceeds ${formatMegabytes(MAXIMUM_ANDROID_BYTES)}`,
      );
    }
  }
}
