import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  PBXCopyFilesBuildPhase,
  PBXFileReference,
  PBXNativeTarget,
  XcodeProject,
} from '@bacons/xcode';
import plist from '@expo/plist';

type Dictionary = Record<string, unknown>;

/** A target of the generated Xcode project, in one build configuration. */
export interface Target {
  name: string;
  productType: string;
  productPath: string | undefined;
  /** The name of the app's build phase that embeds the product. */
  embedPhase: string | undefined;
  buildSettings: Dictionary;
  infoPlist: Dictionary;
  entitlements: Dictionary;
  privacyManifest: Dictionary;
  /** Sources and resources that the target refers to, but that do not exist. */
  missingFiles: string[];
}

function readPlist(filePath: string): Dictionary {
  // The parser's objects have no prototype, which a strict comparison would report.
  return structuredClone(plist.parse(readFileSync(filePath, 'utf8')));
}

function findEmbedPhase(app: PBXNativeTarget, target: PBXNativeTarget): string | undefined {
  return app.props.buildPhases
    .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
    .find((phase) => phase.includesFile(target.props.productReference!))?.props.name;
}

function listMissingFiles(target: PBXNativeTarget): string[] {
  return [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
    .flatMap((phase) => phase.getFileReferences())
    .filter((file) => PBXFileReference.is(file))
    .map((file) => file.getRealPath())
    .filter((filePath) => !existsSync(filePath));
}

export function readTargets(projectDirectory: string, configurationName: string): Target[] {
  const iosDirectory = path.join(projectDirectory, 'ios');
  const { rootObject } = XcodeProject.open(
    path.join(iosDirectory, 'Selfsame.xcodeproj/project.pbxproj'),
  );
  const app = rootObject.getMainAppTarget('ios')!;

  return rootObject.props.targets
    .filter((target) => PBXNativeTarget.is(target))
    .map((target) => {
      const { buildSettings } = target.props.buildConfigurationList.props.buildConfigurations.find(
        ({ props }) => props.name === configurationName,
      )!.props;
      const infoPlistPath = path.join(iosDirectory, buildSettings.INFOPLIST_FILE);

      return {
        name: target.props.name,
        productType: target.props.productType,
        productPath: target.props.productReference?.props.path,
        embedPhase: findEmbedPhase(app, target),
        buildSettings: { ...buildSettings },
        infoPlist: readPlist(infoPlistPath),
        entitlements: readPlist(path.join(iosDirectory, buildSettings.CODE_SIGN_ENTITLEMENTS!)),
        privacyManifest: readPlist(path.join(path.dirname(infoPlistPath), 'PrivacyInfo.xcprivacy')),
        missingFiles: listMissingFiles(target),
      };
    });
}
