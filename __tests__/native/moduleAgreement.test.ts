import { MAX_FILE_BYTES } from '../../src/services/fileSystem';
import { listFiles, readText } from './support/repository';
import { getSwiftEnumValues, getSwiftModule, getSwiftShape } from './support/swiftDeclarations';
import {
  getLiteralValues,
  getTypeScriptShape,
  getTypeScriptType,
  listRequiredModules,
} from './support/typeScriptDeclarations';

const requiredModules = listRequiredModules();

describe.each(requiredModules)('$name', ({ name, functions, eventNames }) => {
  test('has the functions, parameters and results that its wrapper declares', () => {
    expect(getSwiftModule(name).functions).toEqual(functions);
  });

  test('declares the events that its wrapper subscribes to', () => {
    expect(getSwiftModule(name).eventNames).toEqual(eventNames);
  });
});

test('autolinking registers exactly the modules that the wrappers require', () => {
  const registeredClassNames = listFiles('modules', 'expo-module.config.json').flatMap(
    filePath => JSON.parse(readText(filePath)).apple.modules,
  );
  const requiredClassNames = requiredModules.map(({ name }) => getSwiftModule(name).className);
  expect(requiredClassNames.sort()).toEqual(registeredClassNames.sort());
});

test.each([
  ['DownloadStatus', 'DownloadStatus', undefined],
  ['EventKitPermission', 'PermissionStatus', undefined],
  ['FileErrorCode', 'FileErrorCode', undefined],
  ['SpeechErrorCode', 'SpeechErrorCode', undefined],
  ['SpeechPermission', 'PermissionStatus', undefined],
  ['TaskFlag', 'TaskFlag', undefined],
  ['VaultAccessStatus', 'VaultAccess', 'status'],
  ['WidgetSnapshotStatus', 'WidgetSnapshot', 'status'],
])('the Swift enum %s has the values of %s', (enumName, typeName, propertyName) => {
  const expectedValues = getLiteralValues(getTypeScriptType(typeName), propertyName);
  expect(getSwiftEnumValues(enumName)).toEqual(expectedValues);
});

test('the widget decodes the fields of WidgetSnapshot', () => {
  const expectedShape = getTypeScriptShape(getTypeScriptType('WidgetSnapshot'));
  expect(getSwiftShape('WidgetSnapshot')).toEqual(expectedShape);
});

describe('speech event payloads', () => {
  const source = readText('modules/speech/ios/Core/SpeechEvent.swift');
  const eventType = getTypeScriptType('SpeechEvent');
  const listMatches = pattern => [...source.matchAll(pattern)].map(match => match[1]);

  test('have the fields of SpeechEvent', () => {
    const expectedKeys = Object.keys(getTypeScriptShape(eventType));
    expect(new Set(listMatches(/"(\w+)"(?::|\] =)/g))).toEqual(new Set(expectedKeys));
  });

  test('have the types of SpeechEvent', () => {
    expect(listMatches(/"type": "(\w+)"/g).sort()).toEqual(getLiteralValues(eventType, 'type'));
  });
});

test('Swift applies the same file size limit', () => {
  expect(readText('modules/files/ios/Core/Vault.swift')).toContain(
    `maxFileByteCount = ${MAX_FILE_BYTES / 1024 / 1024} * 1024 * 1024`,
  );
});
