import { hasClass, runJsonCommand, type SourceExtension } from './project';

const PACKAGE_NAME = 'siyeza-device';

/** Android lists the classes under `projects`, and Apple under `modules`. */
interface LinkedPackage {
  packageName: string;
  projects?: { modules: { classifier: string }[] }[];
  modules?: { class: string }[];
}

function resolvePackage(projectRoot: string, platform: string): LinkedPackage | undefined {
  const args = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform];
  const { modules } = runJsonCommand<{ modules: LinkedPackage[] }>(projectRoot, args);
  return modules.find(({ packageName }) => packageName === PACKAGE_NAME);
}

function checkLinkedClass(extension: SourceExtension, className: string | undefined): string[] {
  if (!className) {
    return [`No ${extension} class of ${PACKAGE_NAME} is linked`];
  }
  return hasClass(extension, className) ? [] : [`No ${extension} file declares ${className}`];
}

export function checkAutolinking(projectRoot: string): string[] {
  const androidPackage = resolvePackage(projectRoot, 'android');
  const applePackage = resolvePackage(projectRoot, 'apple');
  return [
    ...checkLinkedClass('.kt', androidPackage?.projects?.[0]?.modules[0]?.classifier),
    ...checkLinkedClass('.swift', applePackage?.modules?.[0]?.class),
  ];
}
