const path = require('node:path');

const ts = require('typescript');

const { PROJECT_DIRECTORY } = require('./module-sources');

const CONTRACT_FILES = [
  'modules/hotspot-service/types.ts',
  'domain/hotspot-config.ts',
  'domain/permissions.ts',
  'domain/system.ts',
  'domain/system-event.ts',
].map((file) => path.join(PROJECT_DIRECTORY, file));

const program = ts.createProgram(CONTRACT_FILES, {
  strict: true,
  target: ts.ScriptTarget.ES2022,
  module: ts.ModuleKind.ESNext,
  moduleResolution: ts.ModuleResolutionKind.Bundler,
  paths: { '@/*': [path.join(PROJECT_DIRECTORY, '*')] },
  types: [],
});
const checker = program.getTypeChecker();
const exportedSymbols = CONTRACT_FILES.flatMap((file) =>
  checker.getExportsOfModule(checker.getSymbolAtLocation(program.getSourceFile(file))),
);

function getProperties(type) {
  return Object.fromEntries(
    type.getProperties().map((symbol) => [symbol.name, checker.getTypeOfSymbol(symbol)]),
  );
}

/** Resolves a path such as `OngoingNotification.actions.eventType`. An array resolves to its element type. */
function getType(typePath) {
  const [typeName, ...propertyNames] = typePath.split('.');
  let type = checker.getDeclaredTypeOfSymbol(exportedSymbols.find((symbol) => symbol.name === typeName));
  for (const name of propertyNames) {
    type = getProperties(type)[name];
    if (checker.isArrayType(type)) [type] = checker.getTypeArguments(type);
  }
  return type;
}

function getStringLiterals(type) {
  const members = type.isUnion() ? type.types : [type];
  return members.filter((member) => member.isStringLiteral()).map((member) => member.value);
}

/** Returns the Kotlin type that carries `type` across the bridge, with `Record` for any object. */
function toKotlinType(type) {
  const nonNullType = checker.getNonNullableType(type);
  if (nonNullType !== type) return `${toKotlinType(nonNullType)}?`;
  if (checker.isArrayType(type)) return `List<${toKotlinType(checker.getTypeArguments(type)[0])}>`;
  if (checker.isTypeAssignableTo(type, checker.getStringType())) return 'String';
  if (checker.isTypeAssignableTo(type, checker.getNumberType())) return 'Double';
  if (checker.isTypeAssignableTo(type, checker.getBooleanType())) return 'Boolean';
  return 'Record';
}

function describeFields(type) {
  return Object.entries(getProperties(type)).map(
    ([name, fieldType]) => `${name}: ${toKotlinType(fieldType)}`,
  );
}

function describeFunctions(type) {
  return Object.entries(getProperties(type)).map(([name, functionType]) => {
    const [signature] = functionType.getCallSignatures();
    const isAsync = signature.getReturnType().symbol?.name === 'Promise';
    const parameters = signature.parameters.map(
      (symbol) => `${symbol.name}: ${toKotlinType(checker.getTypeOfSymbol(symbol))}`,
    );
    return `${isAsync ? 'AsyncFunction' : 'Function'} ${name}(${parameters.join(', ')})`;
  });
}

module.exports = { describeFields, describeFunctions, getProperties, getStringLiterals, getType };
