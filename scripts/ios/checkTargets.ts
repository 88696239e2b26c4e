import assert from 'node:assert/strict';

import { runCheck } from '../runCheck';
import { readTargets, type Target } from './readTargets';

const HEALTHKIT = 'com.apple.developer.healthkit';
const FAMILY_CONTROLS = 'com.apple.developer.family-controls';
const APP_GROUPS = 'com.apple.security.application-groups';

function getAppGroup(app: Target): string {
  return `group.${app.buildSettings.PRODUCT_BUNDLE_IDENTIFIER}`;
}

function assertCommonProperties(target: Target): void {
  assert.equal(String(target.buildSettings.TARGETED_DEVICE_FAMILY), '1');
  assert.equal(String(target.buildSettings.IPHONEOS_DEPLOYMENT_TARGET), '16.4');
  assert.equal(target.privacyManifest.NSPrivacyTracking, false);
  assert.deepEqual(target.privacyManifest.NSPrivacyTrackingDomains, []);
  assert.deepEqual(target.privacyManifest.NSPrivacyCollectedDataTypes, []);
  assert.deepEqual(target.missingFiles, []);
}

function assertApp(app: Target, hasScreenTime: boolean): void {
  assertCommonProperties(app);
  assert.equal(app.productType, 'com.apple.product-type.application');
  assert.ok(app.infoPlist.UIApplicationSceneManifest, 'Info.plist has no scene manifest');
  assert.match(String(app.infoPlist.NSHealthShareUsageDescription), /^Selfsame reads/);
  assert.match(String(app.infoPlist.NSHealthUpdateUsageDescription), /^Selfsame only reads/);
  assert.equal(app.infoPlist.UIBackgroundModes, undefined);
  assert.equal(app.infoPlist.AppGroupIdentifier, hasScreenTime ? getAppGroup(app) : undefined);
  assert.deepEqual(app.entitlements, {
    [HEALTHKIT]: true,
    ...(hasScreenTime && { [FAMILY_CONTROLS]: true, [APP_GROUPS]: [getAppGroup(app)] }),
  });
}

function assertExtension(extension: Target, app: Target, bundleSuffix: string): void {
  const { buildSettings } = extension;
  assertCommonProperties(extension);
  assert.equal(extension.productPath, `${extension.name}.appex`);
  assert.equal(
    buildSettings.PRODUCT_BUNDLE_IDENTIFIER,
    `${app.buildSettings.PRODUCT_BUNDLE_IDENTIFIER}.${bundleSuffix}`,
  );
  assert.equal(buildSettings.DEVELOPMENT_TEAM, app.buildSettings.DEVELOPMENT_TEAM);
  assert.equal(String(buildSettings.CURRENT_PROJECT_VERSION), app.infoPlist.CFBundleVersion);
  assert.equal(buildSettings.MARKETING_VERSION, app.infoPlist.CFBundleShortVersionString);
}

function assertMonitor(monitor: Target, app: Target): void {
  assertExtension(monitor, app, 'monitor');
  assert.equal(monitor.productType, 'com.apple.product-type.app-extension');
  assert.equal(monitor.embedPhase, 'Embed Foundation Extensions');
  assert.deepEqual(monitor.infoPlist.NSExtension, {
    NSExtensionPointIdentifier: 'com.apple.deviceactivity.monitor-extension',
    NSExtensionPrincipalClass: '$(PRODUCT_MODULE_NAME).MonitorExtension',
  });
  assert.equal(monitor.infoPlist.AppGroupIdentifier, '$(APP_GROUP_IDENTIFIER)');
  assert.equal(monitor.buildSettings.APP_GROUP_IDENTIFIER, getAppGroup(app));
  assert.deepEqual(monitor.entitlements, {
    [FAMILY_CONTROLS]: true,
    [APP_GROUPS]: [getAppGroup(app)],
  });
}

function assertReport(report: Target, app: Target): void {
  assertExtension(report, app, 'report');
  assert.equal(report.productType, 'com.apple.product-type.extensionkit-extension');
  assert.equal(report.embedPhase, 'Embed ExtensionKit Extensions');
  assert.deepEqual(report.infoPlist.EXAppExtensionAttributes, {
    EXExtensionPointIdentifier: 'com.apple.deviceactivityui.report-extension',
  });
  assert.deepEqual(report.entitlements, { [FAMILY_CONTROLS]: true });
}

export function checkTargets(projectDirectory: string, hasScreenTime: boolean): void {
  const expectedNames = hasScreenTime
    ? ['ScreenTimeMonitor', 'ScreenTimeReport', 'Selfsame']
    : ['Selfsame'];

  for (const configuration of ['Debug', 'Release']) {
    const targets = readTargets(projectDirectory, configuration);
    const getTarget = (name: string): Target => targets.find((target) => target.name === name)!;
    const app = getTarget('Selfsame');

    runCheck(`${configuration}: the targets are ${expectedNames.join(', ')}`, () =>
      assert.deepEqual(targets.map(({ name }) => name).sort(), expectedNames),
    );
    runCheck(`${configuration}: the app's settings, entitlements and privacy manifest`, () =>
      assertApp(app, hasScreenTime),
    );
    if (hasScreenTime) {
      runCheck(`${configuration}: the monitor extension`, () =>
        assertMonitor(getTarget('ScreenTimeMonitor'), app),
      );
      runCheck(`${configuration}: the report extension`, () =>
        assertReport(getTarget('ScreenTimeReport'), app),
      );
    }
  }
}
