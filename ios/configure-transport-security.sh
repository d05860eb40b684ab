#!/bin/sh
# An Xcode build phase. Info.plist allows no cleartext HTTP; only a Debug build gets the exception
# that Metro and a local server need.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
else
  "$NODE_BINARY" "$SRCROOT/../scripts/checkReleaseConfig.js"
fi
