import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { caseSchema } from './caseFormat';
import { replayCase } from './replayCase';

const [file] = process.argv.slice(2);
if (!file) {
  console.error('Usage: npm run -s replay -- FILE');
  process.exit(2);
}

try {
  const text = new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? '.', file)));
  const cases = z.array(caseSchema).parse(JSON.parse(text));
  console.log(JSON.stringify(cases.map(replayCase), null, 2));
} catch (error) {
  console.error(`${file}: ${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`);
  process.exitCode = 1;
}
