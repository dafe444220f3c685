/**
 * Expo's tree shaking keeps every export of a module that is imported with `import * as`, and
 * every export of the form `export { name }`. This Babel plugin rewrites both to equivalent forms
 * in which the tree shaking detects the unused exports. It removes no code itself.
 */
module.exports = function exposeUnusedExports({ types }) {
  function isPropertyRead({ parentPath, key }) {
    return key === 'object' && parentPath.isMemberExpression({ computed: false });
  }

  function isExportedByOwnName({ parentPath, node }) {
    return parentPath.isExportSpecifier() && parentPath.node.exported.name === node.name;
  }

  /** `import * as z from 'zod'; z.string()` becomes `import { string as _string } from 'zod'`. */
  function convertToNamedImports({ path, scope, referencePaths }) {
    const localNames = new Map();
    for (const { parentPath } of referencePaths) {
      const { name } = parentPath.node.property;
      if (!localNames.has(name)) localNames.set(name, scope.generateUid(name));
      parentPath.replaceWith(types.identifier(localNames.get(name)));
    }
    path.replaceWithMultiple(
      [...localNames].map(([name, localName]) =>
        types.importSpecifier(types.identifier(localName), types.identifier(name)),
      ),
    );
  }

  /** `export default z` becomes `export { z as default }`. */
  function convertDefaultExport({ referencePaths }) {
    for (const { parentPath, node } of referencePaths) {
      if (!parentPath.isExportDefaultDeclaration()) continue;
      const specifier = types.exportSpecifier(node, types.identifier('default'));
      parentPath.replaceWith(types.exportNamedDeclaration(null, [specifier]));
    }
  }

  function convertBinding(binding) {
    const { path, scope, identifier, referenced, referencePaths } = binding;
    const isNamespace = path.isImportNamespaceSpecifier() && referenced;
    if (isNamespace && referencePaths.every(isPropertyRead)) return convertToNamedImports(binding);
    // `export { z }` becomes `export { _z as z }`.
    if (referencePaths.some(isExportedByOwnName)) scope.rename(identifier.name);
    if (isNamespace) convertDefaultExport(binding);
  }

  return {
    name: 'expose-unused-exports',
    visitor: {
      Program: {
        // On exit, TypeScript's type references are already removed.
        exit({ scope }) {
          scope.crawl();
          Object.values(scope.bindings).forEach(convertBinding);
          scope.crawl();
        },
      },
    },
  };
};
