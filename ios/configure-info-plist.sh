#!/bin/bash
# Run by Xcode on the built app, for the settings that depend on the build.
set -e

source "$PROJECT_DIR/.xcode.env"
if [[ -f "$PROJECT_DIR/.xcode.env.local" ]]; then source "$PROJECT_DIR/.xcode.env.local"; fi
cd "$PROJECT_DIR/.."
plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
mode=production

if [[ "$CONFIGURATION" = *Debug* ]]; then
  mode=development
  # Metro and the sandbox speak plain HTTP. A release build gets no such exception.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$plist"
fi

# Read as the bundler reads it, .env files included: a map mounted without a native key crashes the app.
script="require('@expo/env').loadProjectEnv(process.argv[1], { mode: process.argv[2], silent: true }); process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY ?? ''"
key="$("$NODE_BINARY" --print "$script" "$PWD" "$mode")"
plutil -replace GMSApiKey -string "$key" "$plist"

# Copied here and not listed in the project, where a missing file would fail the build.
firebase=GoogleService-Info.plist
resources="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
rm -f "$resources/$firebase"
if [[ -f "ios/PremiumCar/$firebase" ]]; then cp "ios/PremiumCar/$firebase" "$resources/"; fi
