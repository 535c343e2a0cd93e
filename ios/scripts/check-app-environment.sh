#!/bin/sh
# Xcode build phase: validates the env file that ios/Podfile selects for $CONFIGURATION.
set -eu

fail_build() {
  echo "error: $1" >&2
  exit 1
}

if [ "$CONFIGURATION" = Debug ]; then
  env_file=.env.app.debug
  scheme_pattern='https?'
else
  env_file=.env.app.release
  scheme_pattern='https'
fi
cd "$SRCROOT/.."

# In either case react-native-config would read another file, possibly the server's .env.
[ -f "$env_file" ] || fail_build "$env_file is missing"
[ ! -e /tmp/envfile ] || fail_build "/tmp/envfile overrides $env_file; delete it"

if grep -Eqv '^(API_URL=|#|[[:space:]]*$)' "$env_file"; then
  fail_build "$env_file may set only API_URL"
fi

# The last assignment wins, and its quotes are optional.
api_url=$(sed -n 's/^API_URL=//p' "$env_file" | tail -n 1 | tr -d "\"'\r")
if ! echo "$api_url" | grep -Eqx "$scheme_pattern://[A-Za-z0-9.-]+(:[0-9]+)?"; then
  fail_build "API_URL in $env_file must be $scheme_pattern://host[:port]; got '$api_url'"
fi
