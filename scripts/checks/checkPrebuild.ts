// Generates both native projects from a copy of the app's configuration, and checks the result.
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { checkAndroidProject } from './checkAndroidProject';
import { checkIosProject } from './checkIosProject';
import { runExpoCommand } from './expoCli';
import { withTemporaryDirectory } from './withTemporaryDirectory';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

withTemporaryDirectory((projectRoot) => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectRoot, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectRoot, 'node_modules'));

  runExpoCommand(projectRoot, ['prebuild', '--no-install']);
  checkAndroidProject(projectRoot);
  checkIosProject(projectRoot);
  console.log('Both native projects link page-vision and have every privacy setting.');
});
