#!/bin/sh
# Xcode build phase: lets Debug builds reach Metro and the dev server over HTTP.
# It edits the built Info.plist, so Release keeps App Transport Security's defaults.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
