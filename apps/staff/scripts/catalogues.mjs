// `extract` brings the catalogues up to date with the source; `check` only says what is amiss.
// Lingui's own commands neither check without writing nor notice folders that disagree.
import { relative } from 'node:path';
import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';

const LOCALE = 'zh-CN';
const [command, ...folders] = process.argv.slice(2);
const problems = [];
const firstWordings = new Map();

for (const catalogue of await getCatalogs(getConfig())) {
  const file = relative('.', catalogue.getFilename(LOCALE));
  const isChosen =
    folders.length === 0 || folders.some((name) => file.split(/[\\/]/).includes(name));
  const report = (problem) => isChosen && problems.push(`${file}: ${problem}`);

  let saved = (await catalogue.read(LOCALE)) ?? {};
  const used = isChosen ? await catalogue.collect() : saved;
  if (!used) throw new Error(`Could not read the source beside ${file}`);

  if (command === 'extract' && isChosen && Object.keys({ ...used, ...saved }).length > 0) {
    const entries = Object.entries(used)
      .map(([id, entry]) => [id, { ...entry, translation: saved[id]?.translation ?? '' }])
      .sort(([, a], [, b]) => a.message.localeCompare(b.message, 'en'));
    saved = Object.fromEntries(entries);
    await catalogue.write(LOCALE, saved);
  }

  for (const [id, { message }] of Object.entries(used)) {
    if (!saved[id]) report(`"${message}" is missing; run npm run i18n:extract`);
  }
  for (const [id, { message, translation }] of Object.entries(saved)) {
    const first = firstWordings.get(id);
    if (!used[id]) report(`"${message}" is no longer used; run npm run i18n:extract`);
    else if (!translation) report(`"${message}" is not translated`);
    else if (!first) firstWordings.set(id, { file, translation, isChosen });
    else if (first.translation !== translation && (isChosen || first.isChosen)) {
      // The catalogues are merged, so one of the two wordings would silently replace the other.
      problems.push(
        `${file}: "${message}" is ${translation} here but ${first.translation} in ${first.file}; ` +
          'word them alike, or give one a context',
      );
    }
  }
}

for (const problem of problems) console.error(problem);
if (command === 'check' && problems.length > 0) process.exitCode = 1;
