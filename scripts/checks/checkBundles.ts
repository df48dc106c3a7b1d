// Exports the iOS and Android bundles, and checks which sources and fonts they contain.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { runExpoCommand } from './expoCli';
import { withTemporaryDirectory } from './withTemporaryDirectory';

const PLATFORMS = ['ios', 'android'] as const;
const REQUIRED_SOURCES = [
  '/src/index.tsx',
  '/src/app/_layout.tsx',
  '/modules/page-vision/index.ts',
];
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|scripts)\//;

const FONT_TYPES = ['ttf', 'otf'];
const EXPECTED_FONT_NAMES = [
  'Feather',
  'Inter_400Regular',
  'Inter_500Medium',
  'Inter_600SemiBold',
  'Inter_700Bold',
];

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const assetSchema = z.object({
  name: z.string(),
  type: z.string(),
  files: z.tuple([z.string()], z.string()),
});

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1_000_000).toFixed(2)} MB`;
}

function exportBundles(outputDirectory: string): void {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  runExpoCommand(process.cwd(), [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    '--source-maps',
    '--dump-assetmap',
    '--output-dir',
    outputDirectory,
  ]);
}

function checkSources(platform: string, bundlePath: string): void {
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  for (const source of REQUIRED_SOURCES) {
    assert.ok(sources.includes(source), `The ${platform} bundle lacks ${source}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.deepEqual(
    forbiddenSources,
    [],
    `The ${platform} bundle has ${forbiddenSources.join(', ')}`,
  );
  console.log(`${platform} bundle: ${formatFileSize(bundlePath)}, ${sources.length} modules`);
}

function checkFonts(assetMapPath: string): void {
  const assets = Object.values(z.record(z.string(), assetSchema).parse(readJson(assetMapPath)));
  const fonts = assets.filter(({ type }) => FONT_TYPES.includes(type));
  for (const font of fonts) console.log(`Font: ${font.name}, ${formatFileSize(font.files[0])}`);
  assert.deepEqual(fonts.map(({ name }) => name).sort(), EXPECTED_FONT_NAMES);
}

withTemporaryDirectory((outputDirectory) => {
  exportBundles(outputDirectory);
  const metadata = metadataSchema.parse(readJson(path.join(outputDirectory, 'metadata.json')));
  for (const platform of PLATFORMS) {
    checkSources(platform, path.join(outputDirectory, metadata.fileMetadata[platform].bundle));
  }
  checkFonts(path.join(outputDirectory, 'assetmap.json'));
});
