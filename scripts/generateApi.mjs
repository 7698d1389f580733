import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { generateEndpoints } from '@rtk-query/codegen-openapi';
import openapiTS, { astToString } from 'openapi-typescript';
import ts from 'typescript';

const SERVER_DIRECTORY = fileURLToPath(new URL('../server/', import.meta.url));
const OUTPUT_DIRECTORY = fileURLToPath(new URL('../src/api/generated/', import.meta.url));
const SCHEMA_PATH = `${SERVER_DIRECTORY}openapi.json`;
const HEADER = '// Generated from server/openapi.json by `npm run api:generate`. Do not edit.\n';

async function buildEndpoints() {
  // The generator crashes when asked for JavaScript, so the types are stripped afterwards.
  const typeScriptSource = await generateEndpoints({
    schemaFile: SCHEMA_PATH,
    apiFile: '../baseApi',
    apiImport: 'baseApi',
    exportName: 'endpointsApi',
    hooks: { queries: true, lazyQueries: true, mutations: true },
    tag: true,
  });
  const { outputText } = ts.transpileModule(typeScriptSource, {
    compilerOptions: { target: 'ESNext', module: 'ESNext', removeComments: true },
  });
  return (
    outputText
      // The generator names a request body after its schema. One name survives a schema's renaming.
      .replaceAll(/\bbody: queryArg\.\w+/g, 'body: queryArg.body')
      // Endpoints whose parameters are all optional can then be called without an argument.
      .replaceAll('(queryArg) =>', '(queryArg = {}) =>')
      .replace(/^export const \{ (.*?),? \} =/m, (_, names) => {
        return `export const {\n    ${names.replaceAll(', ', ',\n    ')},\n} =`;
      })
  );
}

async function buildTypes() {
  return astToString(await openapiTS(pathToFileURL(SCHEMA_PATH)));
}

execFileSync(`${SERVER_DIRECTORY}.venv/bin/python`, ['-m', 'dev.openapi'], {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(`${OUTPUT_DIRECTORY}endpoints.js`, HEADER + (await buildEndpoints()));
await writeFile(`${OUTPUT_DIRECTORY}types.d.ts`, HEADER + (await buildTypes()));
