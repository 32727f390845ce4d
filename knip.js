const serverPackage = require('./server/package.json');

module.exports = {
  ignoreBinaries: ['espeak-ng', 'sox'],
  ignoreExportsUsedInFile: true,
  workspaces: {
    '.': {
      entry: [
        'bench/*/{index,serverMain}.ts',
        'bench/drawChart.ts',
        'dev/mobile/index.js',
        'dev/stage/{page,phone}/main.tsx',
        'dev/stage/vite/config.mts',
        'scripts/generate*.ts',
        'src/**/tables.ts',
        'test/**/*.test.{ts,tsx}',
        'test/integration/authorisation/cases/*.ts',
      ],
      ignoreDependencies: [
        // The rig, tests and benchmarks use the server's own copies.
        ...Object.keys(serverPackage.dependencies),
        // Modules that react-native-dotenv generates.
        /^@env/,
        // Supplied by @react-native/eslint-config.
        /^@typescript-eslint\//,
      ],
    },
    server: {
      entry: ['src/main.ts', 'src/**/tables.ts'],
      // Imported through common/, which is outside this workspace.
      ignoreDependencies: ['@exodus/bytes', '@noble/hashes'],
    },
  },
};
