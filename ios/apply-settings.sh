#!/bin/bash
# An Xcode build phase: hands the Maps key to AppDelegate.
set -e

if [ "$CONFIGURATION" = Release ] && ! grep -q RNMLKitTextRecognition "$PODS_ROOT/Manifest.lock"; then
  echo "error: These pods were installed for the simulator and cannot read text. Run pod install without TEMAVIA_IOS_SIMULATOR." >&2
  exit 1
fi

source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

cd "$SRCROOT/.."
"$NODE_BINARY" -e "process.stdout.write(require('./scripts/phoneSettings.cjs').readPhoneSettings().mapsKeys.ios)" >"$SCRIPT_OUTPUT_FILE_0"
