"""Searches for unoccupied time between the busy intervals of one resource.

In each function, `busy` is sorted by start and its intervals do not overlap.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta

from floorspot.bookings.intervals import Interval, ceil_to_step, floor_to_step


def find_next_gap(busy: Sequence[Interval], not_before: datetime, duration: timedelta) -> datetime:
    """Return the earliest instant from `not_before` on that starts a gap of `duration`."""
    start = not_before
    for interval in busy:
        if start + duration <= interval.start:
            break
        start = max(start, interval.end)
    return start


def find_next_step(busy: Sequence[Interval], not_before: datetime, duration: timedelta) -> datetime:
    """Return the earliest step from `not_before` on that starts a gap of `duration`."""
    padded = [Interval(interval.start, ceil_to_step(interval.end)) for interval in busy]
    return find_next_gap(padded, ceil_to_step(not_before), duration)


def find_previous_step(
    busy: Sequence[Interval], not_after: datetime, duration: timedelta
) -> datetime:
    """Return the latest step up to `not_after` that starts a gap of `duration`."""
    start = floor_to_step(not_after)
    for interval in reversed(busy):
        if interval.end <= start:
            break
        start = min(start, floor_to_step(interval.start - duration))
    return start
