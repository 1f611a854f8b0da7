// Checks what can be checked of the native projects with no platform SDK.

import path from 'node:path';

import { checkAppManifest, checkModuleManifest } from './android-manifest';
import { checkAutolinking } from './autolinking';
import { checkEntitlements, checkInfoPlist } from './ios-plists';
import { checkModuleInterface } from './module-interface';
import { introspectConfig, ROOT_DIRECTORY } from './project';
import { checkSyntax } from './syntax';

const PROJECT_ROOTS = { release: ROOT_DIRECTORY, dev: path.join(ROOT_DIRECTORY, 'dev') };

function reportCheck(name: string, errors: string[]): void {
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const error of errors) {
    console.log(`     ${error}`);
    process.exitCode = 1;
  }
}

async function runChecks(): Promise<void> {
  for (const [name, projectRoot] of Object.entries(PROJECT_ROOTS)) {
    const { android, ios } = introspectConfig(projectRoot);
    reportCheck(`${name}: Android manifest`, checkAppManifest(android.manifest));
    reportCheck(`${name}: Info.plist`, checkInfoPlist(ios.infoPlist));
    reportCheck(`${name}: entitlements`, checkEntitlements(ios.entitlements));
    reportCheck(`${name}: autolinking`, checkAutolinking(projectRoot));
  }
  reportCheck('module: Android manifest', await checkModuleManifest());
  reportCheck('module: Kotlin and Swift syntax', checkSyntax());
  reportCheck('module: JavaScript interface', checkModuleInterface());
}

void runChecks();
