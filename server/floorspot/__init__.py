import zoneinfo

# Use the pinned tzdata package. A host's older timezone files would disagree with the app's rules.
zoneinfo.reset_tzpath(to=[])
