import { createFakeServices } from '../../dev/fakes';
import { launchStore as launchAppStore } from '../../dev/launchStore';
import { chooseDirectory } from '../../src/vault/access';
import { getAllFiles } from '../../src/vault/fileIndex';
import { scanVault } from '../../src/vault/scanVault';
import { selectFile } from '../../src/vault/selectors';

export const TAGGED = '---\ntags: [todo]\n---\n';

/** A rehydrated store, as at launch: nothing has been scanned yet. */
export async function launchStore(services) {
  const { store, persistor } = await launchAppStore(services);
  const getFile = fileId => selectFile(store.getState(), fileId);
  return {
    store,
    persistor,
    services,
    fileSystem: services.fileSystem,
    dispatch: store.dispatch,
    getState: store.getState,
    getFile,
    getFileIds: () =>
      getAllFiles(store.getState().scan.files)
        .map(file => file.id)
        .sort(),
    getTask: (fileId, text) => getFile(fileId).tasks.find(task => task.text === text),
    getTaskTexts: fileId => getFile(fileId).tasks.map(task => task.text),
    getToast: () => store.getState().toast,
  };
}

/** A store whose directory has been chosen and scanned. */
export async function createTestStore(files, serviceOverrides = {}) {
  const app = await launchStore(createFakeServices({ files, ...serviceOverrides }));
  await app.dispatch(chooseDirectory());
  await app.dispatch(scanVault());
  return app;
}

/** Runs `intervene` just before call number `callNumber` of `object[method]`, counted from now. */
export function interveneBefore(object, method, intervene, callNumber = 1) {
  const original = object[method];
  let callCount = 0;
  object[method] = async (...parameters) => {
    if (++callCount === callNumber) await intervene();
    return original(...parameters);
  };
}
