import vm from 'node:vm';
import {parseSync, traverse} from '@babel/core';
import {guarded, provided} from './knownGlobals.json';

const PROVIDED = new Set(Object.values(provided).join(' ').split(' '));

/** The names that would throw if absent. `typeof name` never does. */
const globalsRead = (code: string): Set<string> => {
  const names = new Set<string>();
  const tree = parseSync(code, {configFile: false, sourceType: 'script'})!;
  traverse(tree, {
    ReferencedIdentifier({node, parentPath, scope}) {
      if (
        !scope.getBinding(node.name) &&
        !parentPath.isUnaryExpression({operator: 'typeof'})
      ) {
        names.add(node.name);
      }
    },
  });
  return names;
};

const isGuarded = (file: string, name: string): boolean =>
  guarded.some(
    entry => file.startsWith(entry.in) && entry.names.split(' ').includes(name),
  );

const NEEDS_NATIVE_CODE =
  /react|rnmapbox|gorhom|gifted-charts|scheduler|\.svg$/;

/** Loads each plain library where there is no global but a phone's. */
const loadLibraries = (bundle: string): number => {
  const context = vm.createContext();
  const scope = vm.runInContext('globalThis', context);
  Object.getOwnPropertyNames(scope)
    .filter(name => !PROVIDED.has(name))
    .forEach(name => delete scope[name]);
  vm.runInContext(bundle.replace(/^__r\(.*/gm, ''), context);
  scope.__r('services/device/phone/hermesGlobals.ts');
  Object.assign(scope, {
    global: scope,
    self: scope,
    window: scope,
    navigator: {product: 'ReactNative'},
  });
  PROVIDED.forEach(
    name => name in scope || (scope[name] = Reflect.get(globalThis, name)),
  );

  const files = [...bundle.matchAll(/^\},"(node_modules[^"]+)",\[/gm)]
    .map(([, file]) => file)
    .filter(file => !NEEDS_NATIVE_CODE.test(file));
  for (const file of files) {
    try {
      scope.__r(file);
    } catch (error) {
      throw new Error(`${file} does not load on a phone: ${error}`);
    }
  }
  return files.length;
};

export const checkGlobals = (bundles: string[]): string => {
  const modules = new Set(
    bundles.flatMap(code => code.split(/^(?=__d\(function)/m)),
  );
  const unknown = new Set<string>();
  for (const code of modules) {
    const file = /^\},"([^"]+)",\[/m.exec(code)?.[1] ?? 'the prelude';
    const names = file.endsWith('.json') ? [] : [...globalsRead(code)];
    const lacking = names.filter(
      name => !PROVIDED.has(name) && !isGuarded(file, name),
    );
    if (lacking.length > 0) {
      unknown.add(`  ${file}: ${lacking.join(' ')}`);
    }
  }
  if (unknown.size > 0) {
    throw new Error(
      [
        'A phone may lack these globals. Do without them, or give the reason in scripts/phone/knownGlobals.json.',
        ...unknown,
      ].join('\n'),
    );
  }
  return `${modules.size} modules need no global that a phone lacks; ${loadLibraries(bundles[0])} of them were also loaded without any`;
};
