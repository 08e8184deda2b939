// Reads declarations from the Swift sources. The patterns rely on the layout of `swift format`.
import { listFiles, readText } from './repository';

const PRIMITIVE_SHAPES = {
  Bool: 'boolean',
  Double: 'number',
  Int: 'number',
  String: 'string',
  URL: 'string',
  Void: 'void',
};

const sources = listFiles('modules', '.swift').map(readText);

const matchAll = (text, pattern) => [...text.matchAll(pattern)];

function findDeclaration(name) {
  const pattern = new RegExp(`^(?:private )?(struct|enum) ${name}\\b.*\\{$([^]*?)^\\}`, 'm');
  const match = sources.map(source => pattern.exec(source)).find(Boolean);
  if (!match) throw new Error(`Swift type ${name} is not declared in modules/`);
  return { kind: match[1], body: match[2] };
}

export function getSwiftEnumValues(name) {
  return matchAll(findDeclaration(name).body, /^ {2}case (\w+)(?: = "(\w+)")?$/gm)
    .map(([, caseName, rawValue]) => rawValue ?? caseName)
    .sort();
}

/** The JavaScript form of a Swift type, in the format of `getTypeScriptShape`. */
export function getSwiftShape(type) {
  if (type.endsWith('?')) return { optional: getSwiftShape(type.slice(0, -1)) };
  if (type.startsWith('[')) return [getSwiftShape(type.slice(1, -1))];
  if (type in PRIMITIVE_SHAPES) return PRIMITIVE_SHAPES[type];
  if (type === 'FileReadResult') {
    // Its `encode(to:)` writes one of these two structs.
    const fields = { ...getSwiftShape('FileContent'), ...getSwiftShape('FileReadFailure') };
    return Object.fromEntries(Object.entries(fields).map(([key, optional]) => [key, { optional }]));
  }

  const { kind, body } = findDeclaration(type);
  if (kind === 'enum') return 'string';
  const properties = matchAll(body, /^ {2}(?:let|var) (\w+): (\S+)(?: = .*)?$/gm);
  return Object.fromEntries(properties.map(([, name, type]) => [name, getSwiftShape(type)]));
}

export function getSwiftModule(moduleName) {
  const source = sources.find(source => source.includes(`Name("${moduleName}")`));
  if (!source) throw new Error(`No Swift module is named ${moduleName}`);

  const functionPattern = /(Async)?Function\("(\w+)"\) \{\s+\((.*)\)[a-z ]* -> (\S+) in$/gm;
  const functions = matchAll(source, functionPattern).map(
    ([, asyncPrefix, name, parameters, resultType]) => [
      name,
      {
        isAsync: asyncPrefix !== undefined,
        parameters: matchAll(parameters, /(\w+): ([^,]+)/g).map(([, name, type]) => ({
          name,
          shape: getSwiftShape(type),
        })),
        result: getSwiftShape(resultType),
      },
    ],
  );
  const eventNames = matchAll(source, /^ +Events\((\w+)\)/gm).map(
    ([, constantName]) => new RegExp(`let ${constantName} = "(\\w+)"`).exec(source)[1],
  );
  return {
    className: /class (\w+): Module/.exec(source)[1],
    functions: Object.fromEntries(functions),
    eventNames,
  };
}
