import fs from 'node:fs';
import { join } from 'node:path';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** The day that counts as today in the dates of dev/sample-vault. */
export const SAMPLE_VAULT_DATE = '2027-01-11';

const DUE_DATE_PATTERN = /(?<=📅 )\d{4}-\d{2}-\d{2}/gu;

/** Copies the sample vault to `directory`, keeping each due date's distance from `currentDate`. */
export function copySampleVault(directory: string, currentDate = new Date()): void {
  const dayOffset = differenceInCalendarDays(currentDate, parseISO(SAMPLE_VAULT_DATE));
  const shiftDate = (date: string) => format(addDays(parseISO(date), dayOffset), 'yyyy-MM-dd');

  fs.cpSync(join(__dirname, 'sample-vault'), directory, { recursive: true });
  for (const path of fs.readdirSync(directory, { recursive: true, encoding: 'utf8' })) {
    if (!path.endsWith('.md')) continue;
    const notePath = join(directory, path);
    const content = fs.readFileSync(notePath, 'utf8');
    fs.writeFileSync(notePath, content.replace(DUE_DATE_PATTERN, shiftDate));
  }
}
