#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL (Debian's `postgresql` package).
# It does not wait for the disk.
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "usage: $0 COMMAND [ARGUMENT...]" >&2
  exit 2
fi

bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
if [ ! -x "$bin/initdb" ]; then
  echo 'PostgreSQL is not installed. Run: apt-get install postgresql' >&2
  exit 1
fi

folder=$(mktemp -d)
# PostgreSQL refuses to run as root.
as_owner=()
if [ "$(id -u)" -eq 0 ]; then
  chown postgres "$folder"
  as_owner=(runuser -u postgres --)
fi
tool() { (cd "$folder" && "${as_owner[@]}" "$bin/$1" -D "$folder/data" "${@:2}" >/dev/null); }

clean_up() {
  if [ -f "$folder/data/postmaster.pid" ]; then tool pg_ctl stop -m immediate; fi
  rm -rf "$folder"
}
trap clean_up EXIT

port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")
password=$(node -p 'crypto.randomUUID()')
echo "$password" >"$folder/password"
chmod a+r "$folder/password"

tool initdb --username postgres --pwfile "$folder/password" --auth password --encoding UTF8 --locale C.UTF-8 --no-sync
tool pg_ctl start --wait --log "$folder/log" \
  -o "-h 127.0.0.1 -p $port -k $folder -c max_connections=300 -c fsync=off"

TEST_DATABASE_URL="postgres://postgres:$password@127.0.0.1:$port/postgres" "$@"
