import type { MemoryFileSystem } from '../../dev/standIns/MemoryFileSystem';

/**
 * `failure`: one operation fails. `termination`: it and all later ones fail, as after the end of the
 * process. `fullDisk`: all later writes fail. A failing write stores half of its content.
 */
export const FAULT_KINDS = ['failure', 'termination', 'fullDisk'] as const;
type FaultKind = (typeof FAULT_KINDS)[number];

const WRITE_METHODS = ['writeText', 'writeBase64', 'appendBase64'];
const OTHER_METHODS = ['hasPath', 'readText', 'readBase64', 'movePath', 'deletePath', 'listFiles'];

function injectFault(fileSystem: MemoryFileSystem, kind: FaultKind, faultIndex: number) {
  const originals = { ...fileSystem };
  let operationCount = 0;
  for (const method of [...WRITE_METHODS, ...OTHER_METHODS]) {
    const isWrite = WRITE_METHODS.includes(method);
    const isPersistent = kind === 'termination' || (kind === 'fullDisk' && isWrite);
    fileSystem[method] = async (path, argument) => {
      const index = operationCount++;
      if (index < faultIndex || (index > faultIndex && !isPersistent)) {
        return originals[method](path, argument);
      }
      if (isWrite && (index === faultIndex || kind === 'fullDisk')) {
        await originals[method](path, argument.slice(0, argument.length / 2));
      }
      throw new Error(`Injected ${kind} in ${method} at operation ${index}`);
    };
  }
  return function removeFault() {
    Object.assign(fileSystem, originals);
    return { wasTriggered: operationCount > faultIndex };
  };
}

interface FaultScenario<Context> {
  setUp: () => Promise<Context>;
  /** Resolves to whether the operation was confirmed. A rejection counts as false. */
  runOperation: (context: Context) => Promise<boolean>;
  verifyResult: (context: Context, wasConfirmed: boolean) => Promise<void>;
}

/** Runs `scenario` once for each of its file operations, with a fault of `kind` in that operation. */
export async function runWithEachFault<Context extends { fileSystem: MemoryFileSystem }>(
  kind: FaultKind,
  scenario: FaultScenario<Context>,
) {
  for (let faultIndex = 0; ; faultIndex += 1) {
    const context = await scenario.setUp();
    const removeFault = injectFault(context.fileSystem, kind, faultIndex);
    const wasConfirmed = await scenario.runOperation(context).catch(() => false);
    const { wasTriggered } = removeFault();
    await scenario.verifyResult(context, wasConfirmed);
    if (!wasTriggered) {
      expect({ wasConfirmed, hadFaults: faultIndex > 0 }).toEqual({
        wasConfirmed: true,
        hadFaults: true,
      });
      return;
    }
  }
}
