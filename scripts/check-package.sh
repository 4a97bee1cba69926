#!/usr/bin/env bash
# Installs the last commit from a git URL and then from `npm pack`, outside the checkout, and runs each.
set -euo pipefail
checkout=$(cd "$(dirname "$0")/.." && pwd)
scratch=$(mktemp -d)
server=
trap '[ -z "$server" ] || kill "$server"; rm -rf "$scratch"' EXIT
cd "$scratch"
echo '{ "private": true, "allowScripts": { "better-sqlite3": true } }' >package.json
# The install from git compiles SQLite twice, and optimising it would take minutes.
export CFLAGS=-O0 CXXFLAGS=-O0

run_installed() {
  local command=$scratch/node_modules/.bin/storm-radar-alert url page
  export DATA_DIR=$scratch/$1
  PORT=0 "$command" demo >"$1.log" 2>&1 &
  server=$!
  until url=$(grep -oP 'App: \Khttp://[^/]+' "$1.log"); do
    kill -0 "$server" || { cat "$1.log"; exit 1; }
    sleep 0.2
  done
  for page in app console; do
    curl -fsS "$url$(curl -fsS "$url/$page/" | grep -oPm1 '<script[^>]* src="\K[^"]+' | tail -n 1)" >/dev/null
  done
  # These pass through the worker threads and the native modules.
  timeout 120 bash -c "until curl -fsS '$url/radar' | grep -q national && curl -fsS '$url/alerts' | grep -q Hurricane; do sleep 0.5; done"
  "$command" backup "$1.backup"
  "$command" accounts --help >/dev/null
  "$command" check --help >/dev/null
  kill "$server"
  wait "$server"
  server=
  echo "The package from $1 runs."
}

npm install --no-audit --no-fund --loglevel=error "git+file://$checkout#$(git -C "$checkout" rev-parse HEAD)"
run_installed git

(cd "$checkout" && npm pack --loglevel=error --pack-destination "$scratch" >/dev/null)
rm -r node_modules/storm-radar-alert
npm install --no-audit --no-fund --loglevel=error ./storm-radar-alert-*.tgz
run_installed tarball
