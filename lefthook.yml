# Opt in with `npx lefthook install`. Lefthook is not a dependency, because its package would
# install the hooks on every `npm ci`.
pre-commit:
  parallel: true
  jobs:
    - name: biome
      run: npx biome check --write --no-errors-on-unmatched --files-ignore-unknown=true {staged_files}
      stage_fixed: true
    - name: rustfmt
      root: apps/server/
      glob: "*.rs"
      run: cargo fmt
      stage_fixed: true
