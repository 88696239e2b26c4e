import { rmSync } from 'node:fs';

import { checkLinkedModules } from './ios/checkLinkedModules';
import { checkSources } from './ios/checkSources';
import { checkTargets } from './ios/checkTargets';
import { generateProject } from './ios/generateProject';

for (const hasScreenTime of [true, false]) {
  console.log(`\nProject ${hasScreenTime ? 'with' : 'without'} Screen Time`);
  const projectDirectory = generateProject({ hasScreenTime });
  checkTargets(projectDirectory, hasScreenTime);
  checkLinkedModules(projectDirectory, hasScreenTime);
  rmSync(projectDirectory, { recursive: true });
}

console.log('\nSources');
checkSources();

console.log(`\nThe iOS project check ${process.exitCode ? 'failed' : 'passed'}.`);
