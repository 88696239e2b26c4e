import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage, type Rule } from '@ast-grep/napi';

import { runCheck } from '../runCheck';
import { PROJECT_ROOT } from '../runExpo';

/** The parser represents a missing token, such as a closing brace, as a node without text. */
const SYNTAX_ERROR: Rule = { any: [{ kind: 'ERROR' }, { regex: '^$' }] };

/** The binding asks for write access through `toShare`, and writes with `save…` and `delete…`. */
const HEALTHKIT_WRITE: Rule = {
  regex: '^(toShare|save\\w*Sample|deleteObjects)$',
};

function listFiles(directoryNames: string[], pattern: RegExp): string[] {
  return directoryNames
    .flatMap((directoryName) =>
      readdirSync(path.join(PROJECT_ROOT, directoryName), {
        encoding: 'utf8',
        recursive: true,
      }).map((filePath) => path.join(directoryName, filePath)),
    )
    .filter((filePath) => pattern.test(filePath) && !filePath.includes('__tests__'));
}

function assertNoMatch(filePaths: string[], language: string, rule: Rule): void {
  assert.notEqual(filePaths.length, 0, `There is no ${language} file to check`);
  const locations = filePaths.flatMap((filePath) =>
    parse(language, readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8'))
      .root()
      .findAll({ rule })
      .map((node) => `${filePath}:${node.range().start.line + 1}`),
  );
  assert.deepEqual(locations, []);
}

export function checkSources(): void {
  registerDynamicLanguage({ swift });
  const swiftFiles = listFiles(['modules', 'targets'], /\.swift$/);

  runCheck(`${swiftFiles.length} Swift files parse`, () =>
    assertNoMatch(swiftFiles, 'swift', SYNTAX_ERROR),
  );
  runCheck('the app neither requests write access to HealthKit nor writes to it', () =>
    assertNoMatch(listFiles(['src'], /\.tsx?$/), Lang.Tsx, HEALTHKIT_WRITE),
  );
}
