#!/bin/sh
# An Xcode build phase. Build settings arrive as environment variables.
[ "$CONFIGURATION" = Debug ] && exit 0

case "$DAYLIFT_API_URL" in
https://?*) ;;
*)
  echo "error: DAYLIFT_API_URL must start with https:// in a $CONFIGURATION build, got '$DAYLIFT_API_URL'" >&2
  exit 1
  ;;
esac
