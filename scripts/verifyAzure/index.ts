import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { getAzureOrigins } from '../../functions/src/azure';
import { runChecks } from './checks';
import { createAzureClient } from './client';

const USAGE =
  'Usage: AZURE_SPEECH_KEY=<key> [AZURE_SPEECH_REGION=koreacentral] npm run verify:azure -- [--capture <JSON file>]';

async function verifyAzure(): Promise<void> {
  const { values } = parseArgs({ options: { capture: { type: 'string' } } });
  const key = process.env.AZURE_SPEECH_KEY;
  const region = process.env.AZURE_SPEECH_REGION ?? 'koreacentral';
  if (!key) throw new Error(`AZURE_SPEECH_KEY is not set.\n${USAGE}`);

  const client = createAzureClient({ key, ...getAzureOrigins(region) });
  const results = await runChecks(client);
  console.table(results);
  if (values.capture)
    await writeFile(values.capture, JSON.stringify(client.responseBodies, null, 2));

  const failureCount = results.filter(({ isPassed }) => !isPassed).length;
  if (failureCount > 0) throw new Error(`${failureCount} of ${results.length} checks failed.`);
}

verifyAzure().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
