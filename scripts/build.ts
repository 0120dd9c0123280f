import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import firebaseConfig from '../firebase.json';
import { buildFunctions } from '../functions/bundle';
import { main as appEntryPoint } from '../package.json';
import {
  assertBytecodeSize,
  assertProductionModules,
  type Bundle,
  formatSize,
} from './build/bundleChecks';
import { exportApp } from './build/exportApp';

function printBundle({ name, byteCount, modulePaths }: Bundle): void {
  console.log(`${name}: ${formatSize(byteCount)}, ${modulePaths.length} modules`);
}

async function buildProductionFunctions(): Promise<void> {
  const entryPoint = 'functions/src/index.ts';
  const outputDirectory = firebaseConfig.functions.source;
  const modulePaths = await buildFunctions({ entryPoint, outputDirectory });
  const byteCount = statSync(`${outputDirectory}/index.js`).size;
  const bundle = { name: 'functions', byteCount, modulePaths };
  printBundle(bundle);
  assertProductionModules(bundle, entryPoint);
}

function buildProductionApp(): void {
  for (const bundle of exportApp()) {
    printBundle(bundle);
    assertProductionModules(bundle, appEntryPoint);
    assertBytecodeSize(bundle);
  }
}

async function buildProductionBundles(): Promise<void> {
  const { values } = parseArgs({ options: { 'functions-only': { type: 'boolean' } } });
  await buildProductionFunctions();
  if (!values['functions-only']) buildProductionApp();
}

void buildProductionBundles();
