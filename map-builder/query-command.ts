import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { answerQueryLine } from './query/answer-query-line';
import { openBuiltPackages } from './query/open-built-packages';

async function answerQueries(): Promise<void> {
  const { values } = parseArgs({ options: { package: { type: 'string' } } });
  if (!values.package) throw new Error('Usage: npm run -s map:query -- --package DIR');
  const packages = await openBuiltPackages(values.package);
  try {
    for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
      console.log(JSON.stringify(await answerQueryLine(packages.mapData, line)));
    }
  } finally {
    await packages.close();
  }
}

answerQueries().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
