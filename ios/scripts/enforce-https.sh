#!/bin/sh
# Xcode build phase: a release build may use HTTPS only.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

for setting in "NABIJ_SERVER_URL=${NABIJ_SERVER_URL:-}" "NABIJ_PRIVACY_URL=${NABIJ_PRIVACY_URL:-}"; do
  case "${setting#*=}" in
    https://*) ;;
    *)
      echo "error: $setting must start with https:// in a release build" >&2
      exit 1
      ;;
  esac
done

# Debug builds need this exception for Metro and the development server.
/usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking false' \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
