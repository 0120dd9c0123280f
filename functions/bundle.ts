import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build, type BuildOptions, context } from 'esbuild';

import { dependencies, engines } from './package.json';

export interface FunctionsBundle {
  entryPoint: string;
  outputDirectory: string;
  /** Packages that are loaded at run time, besides the `dependencies` of this workspace. */
  externalPackages?: string[];
}

function getBuildOptions(bundle: FunctionsBundle): BuildOptions {
  return {
    entryPoints: [bundle.entryPoint],
    outfile: path.join(bundle.outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: `node${engines.node}`,
    external: [...Object.keys(dependencies), ...(bundle.externalPackages ?? [])],
  };
}

async function writePackageJson(outputDirectory: string): Promise<void> {
  const manifest = { private: true, type: 'module', main: 'index.js', engines, dependencies };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}

/** Writes a package that Firebase can load, and resolves with the paths of its source modules. */
export async function buildFunctions(bundle: FunctionsBundle): Promise<string[]> {
  await writePackageJson(bundle.outputDirectory);
  const { metafile } = await build({ ...getBuildOptions(bundle), metafile: true });
  return Object.keys(metafile.inputs);
}

/** Rebuilds after each source change, until the returned function is called. */
export async function watchFunctions(bundle: FunctionsBundle): Promise<() => Promise<void>> {
  await writePackageJson(bundle.outputDirectory);
  const buildContext = await context(getBuildOptions(bundle));
  await buildContext.rebuild();
  await buildContext.watch();
  return () => buildContext.dispose();
}
