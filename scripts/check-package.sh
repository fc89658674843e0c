#!/usr/bin/env bash
# Installs the project outside the checkout, from its tarball or (with `git`)
# from its git URL, and runs the command with the Node on PATH.
set -euo pipefail
checkout=$(cd "$(dirname "$0")/.." && pwd)
scratch=$(mktemp -d)
started=()
trap 'kill "${started[@]}" 2>/dev/null || true; wait; rm -rf "$scratch"' EXIT

if [ "${1:-}" = git ]; then
  source="git+file://$checkout#$(git -C "$checkout" rev-parse HEAD)"
else
  source="$scratch/$(cd "$checkout" && npm pack --silent --pack-destination "$scratch" | tail -n 1)"
fi
cd "$scratch"
echo '{"private": true}' >package.json
npm install --loglevel=error "$source"
PATH="$scratch/node_modules/.bin:$PATH"
export DATA_DIR="$scratch/data" PORT=0

# Prints the first match of a pattern in a log, once it is there.
await() { timeout 60 bash -c 'until grep -oEm1 "$1" "$2"; do sleep 0.2; done' _ "$1" "$2"; }
post() { curl -fsS "$url$1" -H "authorization: Bearer ${token:-}" -H 'content-type: application/json' -d "$2"; }
field() { node -p "JSON.parse(require('fs').readFileSync(0)).$1"; }

consign-till >server.log &
started+=($!)
url=$(await 'http://[^/]+' server.log)
curl -fsS "$url/app/till" | grep -q '<title>'
post /practice-shops '{}' >/dev/null
token=$(post /shops '{"name": "Shop", "email": "owner@example.com", "password": "long enough"}' | field token)
curl -fsS "$url/fonts/arabic" -H "authorization: Bearer $token" >/dev/null

consign-till terminal --port 0 >terminal.log </dev/null &
started+=($!)
terminal=$(await '127\.0\.0\.1:[0-9]+' terminal.log)
code=$(post /card-devices "{\"id\": \"$(node -p 'crypto.randomUUID()')\", \"name\": \"Counter\", \"method\": \"terminal\", \"link\": \"bridge\"}" | field pairingCode)
DATA_DIR="$scratch/bridge" consign-till bridge --server "$url" --code "$code" --terminal "$terminal" >bridge.log &
started+=($!)
await 'Connected to.*' bridge.log

consign-till backup saved
consign-till reset-password owner@example.com >/dev/null
DATA_DIR="$scratch/restored" consign-till restore saved
DATA_DIR="$scratch/restored" consign-till check
echo "The package works on Node $(node --version)."
