import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAutolinking } from './release/checkAutolinking';
import { checkExports } from './release/checkExports';
import { checkNativeProjects } from './release/checkNativeProjects';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'kilovar-release-'));
try {
  checkNativeProjects(path.join(temporaryDirectory, 'project'));
  console.log('Prebuild: the manifest, property lists and watch target are as expected');
  checkAutolinking();
  console.log('Autolinking: every local module is found and declares its classes');
  checkExports(path.join(temporaryDirectory, 'export'));
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
