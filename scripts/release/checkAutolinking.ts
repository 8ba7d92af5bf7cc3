import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { runPackageBinary } from './runPackageBinary';

const appleModuleSchema = z.object({
  pods: z.tuple([z.object({ podspecDir: z.string() })]),
  modules: z.array(z.object({ class: z.string() })).nonempty(),
  appDelegateSubscribers: z.array(z.string()),
});

const androidModuleSchema = z.object({
  projects: z.tuple([
    z.object({
      sourceDir: z.string(),
      modules: z.array(z.object({ classifier: z.string() })).nonempty(),
    }),
  ]),
});

const resolutionSchema = z.object({ modules: z.array(z.looseObject({ packageName: z.string() })) });

/** Returns what autolinking resolves for each directory of modules/. */
function resolveLocalModules(platform: 'apple' | 'android'): unknown[] {
  const output = runPackageBinary('expo-modules-autolinking', [
    'resolve',
    `--platform=${platform}`,
    '--json',
  ]);
  const { modules } = resolutionSchema.parse(JSON.parse(output));
  const directories = readdirSync('modules', { withFileTypes: true }).filter((entry) =>
    entry.isDirectory(),
  );
  return directories.map(({ name }) => {
    const resolvedModule = modules.find(({ packageName }) => packageName === name);
    assert.ok(resolvedModule, `Autolinking for ${platform} does not find modules/${name}`);
    return resolvedModule;
  });
}

function assertDeclaration(sourcePath: string, declaration: string): void {
  const source = readFileSync(sourcePath, 'utf8');
  assert.ok(source.includes(declaration), `${sourcePath} lacks: ${declaration}`);
}

/** Autolinking accepts class names that do not exist, so each one is looked up in its source. */
export function checkAutolinking(): void {
  for (const resolvedModule of resolveLocalModules('apple')) {
    const { pods, modules, appDelegateSubscribers } = appleModuleSchema.parse(resolvedModule);
    for (const className of [...modules.map((entry) => entry.class), ...appDelegateSubscribers]) {
      const sourcePath = path.join(pods[0].podspecDir, `${className}.swift`);
      assertDeclaration(sourcePath, `public class ${className}:`);
    }
  }

  for (const resolvedModule of resolveLocalModules('android')) {
    const [{ sourceDir, modules }] = androidModuleSchema.parse(resolvedModule).projects;
    for (const { classifier } of modules) {
      const dotIndex = classifier.lastIndexOf('.');
      const sourcePath = `${path.join(sourceDir, 'src/main/java', ...classifier.split('.'))}.kt`;
      assertDeclaration(sourcePath, `package ${classifier.slice(0, dotIndex)}\n`);
      assertDeclaration(sourcePath, `class ${classifier.slice(dotIndex + 1)} : Module()`);
    }
  }
}
