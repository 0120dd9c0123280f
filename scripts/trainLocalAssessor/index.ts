import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { AssessorModel } from '../../dev/functions/localAssessor/acousticModel';
import { loadSpeechClips } from '../evaluate/speechClips';
import { synthesizeUtterances } from './synthesizeUtterances';
import { trainAcousticModel } from './trainAcousticModel';

const MODEL_PATH = path.join(__dirname, '../../dev/functions/localAssessor/model.generated.json');
const SIGNIFICANT_DIGITS = 3;

const ATTRIBUTION = {
  generator: 'scripts/trainLocalAssessor/index.ts',
  licence: 'CC BY-SA 4.0, https://creativecommons.org/licenses/by-sa/4.0/',
  credits: [
    'Zeroth-Korean, by Lucas Jo (Atlas Guide Inc.) and Wonkyum Lee (Gridspace Inc.), https://www.openslr.org/40/ (CC BY 4.0)',
    'Wikimedia Commons and Lingua Libre recordings by 호로조, CHK2605, Jeebeen and Diahasy (CC0 1.0); HappyMidnight, TraceyJames19911993 and Amanda1970 (CC BY-SA 4.0); Koreanchick80 (CC BY-SA 3.0)',
    'Sentences by Tatoeba contributors (CC BY 2.0 FR) and the National Institute of Korean Language (CC BY-SA), synthesized with eSpeak NG',
  ],
};

function roundParameter(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toPrecision(SIGNIFICANT_DIGITS)) : value;
}

async function writeModel(dataDirectory: string | undefined): Promise<void> {
  if (!dataDirectory) throw new Error('Expected arguments: <data directory>');
  const model: AssessorModel = {
    human: trainAcousticModel(await loadSpeechClips(dataDirectory)),
    synthetic: trainAcousticModel(await synthesizeUtterances(dataDirectory)),
  };
  await writeFile(MODEL_PATH, `${JSON.stringify({ ...ATTRIBUTION, ...model }, roundParameter)}\n`);
  console.log(`Wrote ${MODEL_PATH}`);
}

void writeModel(process.argv.at(2));
