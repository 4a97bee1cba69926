// Who may import whom, types included. `npm run lint` checks it.
import { existsSync, readdirSync, readFileSync } from 'node:fs';

/** Folders, lowest first. `*` is any folder that is not named, so a new one needs no entry. */
const LAYERS = {
  'packages/core/src': [
    'text geo places alerts orders radar nowcast cells lightning evac storms radio feeds prepare *',
    'situation push console',
  ],
  'apps/server/src': [
    'runtime formats drill',
    'places conditions zones alerts radar nowcast cells lightning storms evac orders radio feeds *',
    'situation push console text health commands',
  ],
  'apps/mobile/src': ['platform data ui map features shell app'],
  'apps/mobile/src/features': [
    'map-state places household conditions evacuation-report radio alerts radar lightning cells feeds',
    'situation storms notifications prepare evacuation alert-detail *',
    'forecast settings onboarding alerts-tab map-tab',
  ],
  'apps/console/src': [
    'data ui map account edits status bulletins inbox storms updates evacuation * desk shell',
  ],
};

const NOT_SHIPPED = '\\.test\\.tsx?$|/(test|scripts|__mocks__)/';

const forbid = (name, comment, from, to) => ({ name, comment, severity: 'error', from, to });

function layerRules([root, lines]) {
  const order = lines.flatMap((line) => line.split(' '));
  const named = order.filter((name) => name !== '*').join('|');
  const pattern = (name) => (name === '*' ? `(?!(?:${named})/)[^/]+` : name);
  // The last folder may import anything.
  return order.slice(0, -1).map((name, rank) =>
    forbid(
      'one-way-layers',
      'A folder imports only from the folders listed before it in .dependency-cruiser.mjs.',
      { path: `^${root}/(${pattern(name)})/`, pathNot: NOT_SHIPPED },
      {
        // Of the files beside the folders, these stand above them all.
        path: `^${root}/([^/]+/|(app|cli|open-context|main)\\.tsx?$)`,
        pathNot: ['$1', ...order.slice(0, rank).map(pattern)].map((lower) => `^${root}/${lower}/`),
      },
    ),
  );
}

/** The server has no package.json of its own: it is what the root package ships. */
function workspaceRule(folder) {
  const manifest = existsSync(`${folder}/package.json`) ? `${folder}/package.json` : 'package.json';
  const { dependencies, devDependencies } = JSON.parse(readFileSync(manifest, 'utf8'));
  const ours = Object.keys({ ...dependencies, ...devDependencies }).filter((name) =>
    name.startsWith('@storm/'),
  );
  const allowed = [folder, ...ours.map((name) => name.replace('@storm', 'packages'))];
  return forbid(
    'declared-workspaces',
    'Nothing imports an app, and a package of ours has to be in package.json.',
    { path: `^${folder}/`, pathNot: NOT_SHIPPED },
    { path: '^(apps|packages)/', pathNot: allowed.map((each) => `^${each}/`) },
  );
}

const workspaces = ['apps', 'packages'].flatMap((kind) => readdirSync(kind).map((name) => `${kind}/${name}`));

export default {
  forbidden: [
    ...Object.entries(LAYERS).flatMap(layerRules),
    ...workspaces.map(workspaceRule),
    forbid(
      'no-cycle',
      'Files that need each other cannot be loaded in order.',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbid(
      'resolvable',
      'An import that is not found would escape every other rule.',
      {},
      { couldNotResolve: true, path: '^(\\.|@/|@storm/)' },
    ),
    forbid(
      'declared-packages',
      'Add it to the nearest package.json.',
      { pathNot: 'query-string\\.test' },
      { dependencyTypes: ['npm-no-pkg', 'npm-unknown'] },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
    skipAnalysisNotInRules: true,
  },
};
