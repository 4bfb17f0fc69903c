// Exports the production iOS and Android bundles and fails if one holds a module from dev/ or a
// test. Arguments are passed on to `expo export`.

import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";

const APP_DIRECTORY = "apps/mobile";
const PLATFORMS = ["ios", "android"];

// Source map paths are relative to the repository root and start with a slash.
const ENTRY_SOURCE = `/${APP_DIRECTORY}/index.tsx`;
const FORBIDDEN_SOURCE = /^\/(dev|tests)\/|^\/(apps|packages)\/.*\.test\.tsx?$/;

/** Bytecode comes with a flat source map, and JavaScript with an index map of sections. */
type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

function listSources(sourceMap: SourceMap): string[] {
  return "sections" in sourceMap
    ? sourceMap.sections.flatMap(({ map }) => listSources(map))
    : sourceMap.sources;
}

const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
execFileSync(
  "npx",
  ["expo", "export", "--source-maps", ...platformArguments, ...process.argv.slice(2)],
  { cwd: APP_DIRECTORY, stdio: "inherit" },
);

for (const platform of PLATFORMS) {
  const sources = fs
    .globSync(`${APP_DIRECTORY}/dist/_expo/static/js/${platform}/*.map`)
    .flatMap((mapPath) => listSources(JSON.parse(fs.readFileSync(mapPath, "utf8"))));
  assert(sources.includes(ENTRY_SOURCE), `The ${platform} source map lacks ${ENTRY_SOURCE}`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
    `The ${platform} bundle holds dev or test modules`,
  );
  console.log(`The ${platform} bundle has ${sources.length} modules and none from dev/.`);
}
