from datetime import UTC, datetime
from zoneinfo import ZoneInfo

TODAY = "2027-01-11"


def parse_local_time(time, day=TODAY, timezone="Europe/Berlin"):
    """Return the UTC instant of a wall-clock `time` such as "09:00"."""
    local_time = datetime.fromisoformat(f"{day}T{time}").replace(tzinfo=ZoneInfo(timezone))
    return local_time.astimezone(UTC)
