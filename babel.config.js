// Kysely's reader of migration files holds an import() of a computed path, which Hermes cannot compile.
// The app's migrations are code and never use that reader, so the call becomes a rejection.
const rejectKyselyFileImport = ({template}) => ({
  visitor: {
    Import(path, {filename}) {
      if (/kysely.+file-migration-provider/.test(filename)) {
        path.parentPath.replaceWith(
          template.expression.ast`Promise.reject(new Error('A phone has no migration files.'))`,
        );
      }
    },
  },
});

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['module-resolver', {cwd: __dirname, alias: {'@': './src', '@core': './core'}}], rejectKyselyFileImport],
};
