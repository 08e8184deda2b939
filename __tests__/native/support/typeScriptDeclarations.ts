// Reads the service interfaces and the wrappers' module types with the TypeScript compiler.
import ts from 'typescript';
import { getAbsolutePath, listFiles } from './repository';

const program = ts.createProgram(
  [...listFiles('src/services', '.ts'), 'src/markdown/types.ts'].map(path => getAbsolutePath(path)),
  { strict: true, noResolve: true, types: [], lib: ['lib.es2020.d.ts'] },
);
const checker = program.getTypeChecker();

function findNodes(isMatch) {
  const nodes = [];
  function visitNode(node) {
    if (isMatch(node)) nodes.push(node);
    ts.forEachChild(node, visitNode);
  }
  for (const fileName of program.getRootFileNames()) visitNode(program.getSourceFile(fileName));
  return nodes;
}

export function getTypeScriptType(name) {
  const [declaration] = findNodes(
    node =>
      (ts.isInterfaceDeclaration(node) || ts.isTypeAliasDeclaration(node)) &&
      node.name.text === name,
  );
  return checker.getTypeAtLocation(declaration.name);
}

const getMembers = type => (type.isUnion() ? type.types : [type]);

/** The string literals of `type`, or of its property `propertyName`. */
export function getLiteralValues(type, propertyName) {
  const union = propertyName ? checker.getTypeOfSymbol(type.getProperty(propertyName)) : type;
  return getMembers(union)
    .map(member => member.value)
    .sort();
}

/**
 * The name of a primitive, `[element]`, `{ optional }` or an object of fields. A union of objects
 * is merged, and a field that some members lack is optional.
 */
export function getTypeScriptShape(type) {
  if (type.flags & ts.TypeFlags.Void) return 'void';
  const members = getMembers(type);
  if (members.some(member => member.flags & ts.TypeFlags.Null)) {
    return { optional: getTypeScriptShape(type.getNonNullableType()) };
  }
  if (members[0].flags & ts.TypeFlags.StringLike) return 'string';
  if (members[0].flags & ts.TypeFlags.NumberLike) return 'number';
  if (members[0].flags & ts.TypeFlags.BooleanLike) return 'boolean';
  if (checker.isArrayType(type)) return [getTypeScriptShape(checker.getTypeArguments(type)[0])];

  const fields = members
    .flatMap(member => member.getProperties())
    .map(property => {
      const shape = getTypeScriptShape(checker.getTypeOfSymbol(property));
      const isRequired = members.every(member => member.getProperty(property.name));
      return [property.name, isRequired ? shape : { optional: shape }];
    });
  return Object.fromEntries(fields);
}

const getSignature = method => checker.getTypeOfSymbol(method).getCallSignatures()[0];

function describeFunction(method) {
  const signature = getSignature(method);
  const returnType = signature.getReturnType();
  return {
    isAsync: returnType.symbol?.name === 'Promise',
    parameters: signature.parameters.map(parameter => ({
      name: parameter.name,
      shape: getTypeScriptShape(checker.getTypeOfSymbol(parameter)),
    })),
    result: getTypeScriptShape(checker.getAwaitedType(returnType)),
  };
}

/** One entry for each `requireNativeModule<Type>(name)` call. */
export function listRequiredModules() {
  const calls = findNodes(
    node => ts.isCallExpression(node) && node.expression.text === 'requireNativeModule',
  );
  return calls.map(call => {
    const moduleType = checker.getTypeFromTypeNode(call.typeArguments[0]);
    const addListener = moduleType.getProperty('addListener');
    const methods = moduleType.getProperties().filter(method => method !== addListener);
    return {
      name: call.arguments[0].text,
      functions: Object.fromEntries(methods.map(method => [method.name, describeFunction(method)])),
      eventNames: addListener
        ? getLiteralValues(checker.getTypeOfSymbol(getSignature(addListener).parameters[0]))
        : [],
    };
  });
}
