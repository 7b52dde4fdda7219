import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const EXPORT_ARGUMENTS = ['expo', 'export', '--source-maps', '--no-bytecode', '--no-minify'];

/** The innermost package directory of `sourcePath`, or null for the app's own source. */
export function getPackageDirectory(sourcePath: string): string | null {
  return /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/.exec(sourcePath)?.[0] ?? null;
}

/** Exports both phone bundles and returns the package directory of each module in them. */
export function listBundledPackageDirectories(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pacenote-licenses-'));
  try {
    execFileSync('npx', [...EXPORT_ARGUMENTS, '--output-dir', outputDirectory], {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.map'))
      .flatMap((file) => readSourcePaths(path.join(outputDirectory, file)))
      .flatMap((sourcePath) => getPackageDirectory(sourcePath) ?? []);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

function readSourcePaths(sourceMapFile: string): string[] {
  return (JSON.parse(readFileSync(sourceMapFile, 'utf8')) as { sources: string[] }).sources;
}
