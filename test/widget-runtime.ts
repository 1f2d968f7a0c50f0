import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

import { transformFileSync } from '@babel/core';

export interface WidgetNode {
  type: string;
  props: {
    children?: unknown;
    modifiers?: { $type: string; [parameter: string]: unknown }[];
    [name: string]: unknown;
  };
}

export type RenderLayout = (layoutSource: string, props: object, environment: object) => unknown;

const PACKAGE_DIRECTORY = path.dirname(require.resolve('expo-widgets/package.json'));

/** Builds the JavaScript runtime of the iOS widget extension with the script that Xcode runs. */
export function createWidgetRuntime(): RenderLayout {
  execFileSync(process.execPath, [path.join(PACKAGE_DIRECTORY, 'scripts/build-bundle.mjs')], {
    env: { ...process.env, EXPO_OFFLINE: '1', NODE_ENV: 'production' },
    stdio: 'pipe',
  });
  const context = vm.createContext({});
  vm.runInContext(
    readFileSync(path.join(PACKAGE_DIRECTORY, 'bundle/build/ExpoWidgets.bundle'), 'utf8'),
    context,
  );
  return function renderLayout(layoutSource, props, environment) {
    const parameters = `${JSON.stringify(props)}, ${JSON.stringify(environment)}`;
    return vm.runInContext(
      `__expoWidgetLayout = (${layoutSource}); __expoWidgetRender(${parameters})`,
      context,
    );
  };
}

/** Returns the source text that a release build for iOS makes of the layout in `filePath`. */
export function compileLayout(filePath: string, exportName: string): string {
  const caller = {
    name: 'metro',
    bundler: 'metro',
    platform: 'ios',
    engine: 'hermes',
    isDev: false,
  };
  const code = transformFileSync(filePath, { caller, envName: 'production' })?.code ?? '';
  // The module's imports are unused once the layout is text.
  const context = { exports: {} as Record<string, unknown>, require: () => ({}) };
  vm.runInNewContext(code, context);
  const layoutSource = context.exports[exportName];
  if (typeof layoutSource !== 'string') {
    throw new Error(`${exportName} must compile to a string, received ${typeof layoutSource}`);
  }
  return layoutSource;
}

function isNode(value: unknown): value is WidgetNode {
  return typeof value === 'object' && value !== null && 'type' in value;
}

/** Returns the nodes of `tree` in depth-first order. */
export function getNodes(tree: unknown): WidgetNode[] {
  return [tree]
    .flat()
    .filter(isNode)
    .flatMap((node) => [node, ...getNodes(node.props.children)]);
}

/** Returns the names of the views that the extension's Swift code can draw. */
export function readSupportedViewTypes(): string[] {
  const source = readFileSync(
    path.join(PACKAGE_DIRECTORY, 'ios/Widgets/DynamicView.swift'),
    'utf8',
  );
  return [...source.matchAll(/case "([\w.]+)":/g)].flatMap(([, type]) => type ?? []);
}
